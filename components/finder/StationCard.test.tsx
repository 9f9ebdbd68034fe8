import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '@/testing';
import { buildPrice, buildStation } from '@/testing/stations';

import { StationCard } from './StationCard';

const STATION = buildStation({ isOpen: false, price: buildPrice({ isOutdated: true }) });

function renderCard() {
  return renderWithProviders(<StationCard station={STATION} isBest onPress={jest.fn()} />);
}

it.each([
  { height: 844, fontScale: 1 },
  { height: 568, fontScale: 1 },
  { height: 568, fontScale: 2 },
])('shows every price and warning at height=$height, fontScale=$fontScale', async (metrics) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...metrics } });

  await renderCard();

  for (const text of ['$3.399', '$3.459 posted', '$0.060 off', 'Closed', 'May be outdated']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('reads the name, warnings and net price before the other facts', async () => {
  await renderCard();

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Northway Fuel, Cheapest, Closed, $3.399 net, May be outdated, 2.4 mi, ' +
      '$3.459 posted, $0.060 off, Updated just now',
  );
});
