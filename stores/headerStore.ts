import { create } from 'zustand';

interface Header {
  height: number;
}

/** The focused screen's header, below which a toast appears. Null when that screen has none. */
export const useHeaderStore = create<{ header: Header | null }>(() => ({ header: null }));

/** Returns the function that unregisters `header`, unless another has replaced it since. */
export function registerHeader(header: Header): () => void {
  useHeaderStore.setState({ header });
  return () => {
    if (useHeaderStore.getState().header === header) useHeaderStore.setState({ header: null });
  };
}
