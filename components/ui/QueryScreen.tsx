import type { ReactNode } from 'react';

import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

/** For a screen whose footer or form needs the data: `children` renders its own Screen. */
export function QueryScreen<Data>({
  title,
  ...props
}: QueryViewProps<Data> & { title: string }): ReactNode {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen title={title}>
      <QueryView {...props} />
    </Screen>
  );
}
