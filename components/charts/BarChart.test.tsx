import { fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { renderWithProviders } from '@/testing';

import { BarChart } from './BarChart';

async function renderChart(values: number[]) {
  const onSelect = jest.fn();
  await renderWithProviders(
    <BarChart
      label="Chart"
      points={values.map((value, index) => ({ label: `Day ${index}`, value }))}
      formatValue={String}
      selectedIndex={null}
      onSelect={onSelect}
    />,
  );
  fireEvent(screen.getByLabelText('Chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  return onSelect;
}

function getBarHeights() {
  return screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.height);
}

it('draws bars in proportion to their values', async () => {
  await renderChart([50, 100]);

  expect(getBarHeights()).toEqual([42, 84]);
});

it('draws a minimal bar for a zero or negative value', async () => {
  await renderChart([0, -40]);

  expect(getBarHeights()).toEqual([2, 2]);
});

it.each([
  [150, 1],
  [-20, 0],
  [400, 2],
])('selects the bar nearest to a touch at x=%d', async (locationX, expectedIndex) => {
  const onSelect = await renderChart([1, 2, 3]);

  fireEvent(screen.getByLabelText('Chart'), 'responderRelease', { nativeEvent: { locationX } });

  expect(onSelect).toHaveBeenCalledWith(expectedIndex);
});

it("selects the previous bar on a screen reader's adjust gesture", async () => {
  const onSelect = await renderChart([1, 2, 3]);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(onSelect).toHaveBeenCalledWith(1);
});
