import { PANEL_INDEXES } from '@/hooks/finder/usePanelLayout';
import { mockBackButton, renderWithProviders } from '@/testing';

import { ResultsPanel } from './ResultsPanel';

async function pressBackAt(index: number) {
  const pressBack = mockBackButton();
  const onIndexChange = jest.fn();
  await renderWithProviders(
    <ResultsPanel
      index={index}
      snapPoints={[100, 400, 700]}
      onIndexChange={onIndexChange}
      header={null}
    />,
  );
  return { isConsumed: await pressBack(), onIndexChange };
}

it("shows the map again on Android's back button while expanded", async () => {
  const { onIndexChange } = await pressBackAt(PANEL_INDEXES.expanded);
  expect(onIndexChange).toHaveBeenLastCalledWith(PANEL_INDEXES.split);
});

it("leaves Android's back button to the navigator while the map shows", async () => {
  expect((await pressBackAt(PANEL_INDEXES.split)).isConsumed).toBe(false);
});
