import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, renderWithProviders, stubApi, stubFailure, stubRefusal } from '@/testing';
import { createFakeLocation } from '@/testing/fakes/location';
import { buildPlace, buildPrice, buildStation, POSITION } from '@/testing/stations';
import type { SearchCriteria } from '@/types/finder';
import type { Schema } from '@/types/schema';

import { StationSheet } from './StationSheet';

const mockNavigate = jest.fn();
jest.mock('@/hooks/useAppNavigation', () => ({
  ...jest.requireActual('@/hooks/useAppNavigation'),
  useAppNavigation: () => ({ navigate: mockNavigate }),
}));

const REPORT_PATH = '/stations/{station_id}/location-reports';
const CHECK_PATH = '/stations/{station_id}/card-check';
const STATION = buildStation({ amenities: ['showers'] });
const CRITERIA: SearchCriteria = {
  fuel: 'diesel',
  amenities: [],
  radiusMiles: 10,
  start: null,
  destination: null,
  isAlongRoute: false,
  fillUp: null,
  vehicle: {},
};

function stubDetail(overrides: Partial<Schema<'StationDetail'>> = {}) {
  stubApi('get', '/stations/{station_id}', {
    ...STATION,
    accepts: true,
    timeZone: 'America/New_York',
    hours: 'Mo-Sa 05:00-22:00',
    openStatus: { isOpen: false, changesAt: '2020-09-09T09:00:00Z' },
    isFlagged: false,
    prices: [
      { fuel: 'regular', ...buildPrice({ posted: '3.059', discount: '0.030', net: '3.029' }) },
      { fuel: 'diesel', ...buildPrice() },
    ],
    ...overrides,
  });
}

function stubCardCheck(overrides: Partial<Schema<'CardCheck'>> = {}) {
  stubApi('get', CHECK_PATH, {
    isAllowed: true,
    code: null,
    reason: null,
    maxGallons: 41,
    maxAmount: '140.00',
    isOverridable: false,
    mayStopEarlier: false,
    ...overrides,
  });
}

function renderSheet({ station = STATION, criteria = CRITERIA, isOnline = true } = {}) {
  return renderWithProviders(
    <StationSheet station={station} criteria={criteria} isOpen onClose={jest.fn()} />,
    { role: 'driver', isOnline, adapters: { location: createFakeLocation({ fix: POSITION }) } },
  );
}

// The sheets update from timers, which `findBy` runs inside `act` when they are fake.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  mockNavigate.mockClear();
  stubDetail();
  stubCardCheck();
});

afterEach(() => jest.useRealTimers());

describe('detail', () => {
  it('shows the address, each fuel’s prices and the amenities', async () => {
    await renderSheet();

    const regular = 'Regular: $3.029 net, $3.059 posted, $0.030 off, just now';
    expect(await screen.findByRole('radio', { name: regular })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Diesel: \$3.399 net/ })).toBeChecked();
    expect(screen.getByText('12 Main Street, Alder Falls, IA')).toBeOnTheScreen();
    expect(screen.getByText('Showers')).toBeOnTheScreen();
  });

  it('shows the hours and the next opening on the station’s clock', async () => {
    await renderSheet();

    expect(await screen.findByText(/Closed until 5:00\sAM/)).toBeOnTheScreen();
    expect(screen.getByText('Mon – Sat 5 AM – 10 PM')).toBeOnTheScreen();
  });

  it('shows unparsable hours verbatim, with no badge', async () => {
    stubDetail({ hours: 'Mo 06:00-late', openStatus: null });
    await renderSheet();

    expect(await screen.findByText('Mo 06:00-late')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Open|Closed)/)).toBeNull();
  });

  it('marks a price observed 3 days ago', async () => {
    const observedAt = new Date(Date.now() - 73 * 3_600_000).toISOString();
    stubDetail({ prices: [{ fuel: 'diesel', ...buildPrice({ observedAt, isOutdated: true }) }] });
    await renderSheet();

    expect(await screen.findByText('Updated 3 days ago')).toBeOnTheScreen();
    expect(screen.getByText('May be outdated')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /may be outdated$/ })).toBeOnTheScreen();
  });

  it('keeps the list’s price and offers a retry after a timeout', async () => {
    stubFailure('get', '/stations/{station_id}', 'timeout');
    await renderSheet();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('$3.399')).toBeOnTheScreen();
  });

  it('shows the list’s price offline', async () => {
    await renderSheet({ isOnline: false });

    expect(await screen.findByText('$3.399')).toBeOnTheScreen();
  });

  it('says offline that the list had the station as closed', async () => {
    await renderSheet({ station: { ...STATION, isOpen: false }, isOnline: false });

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  it('disables the report offline', async () => {
    await renderSheet({ isOnline: false });

    expect(await screen.findByRole('button', { name: 'Report wrong location' })).toBeDisabled();
  });

  it('opens Directions from the typed start', async () => {
    const start = buildPlace('Corvin');
    await renderSheet({ criteria: { ...CRITERIA, start } });

    fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

    expect(mockNavigate).toHaveBeenCalledWith('Directions', {
      destination: expect.objectContaining({ name: STATION.name, lat: STATION.lat }),
      start: { label: start.label, lat: start.lat, lng: start.lng },
    });
  });
});

describe('card check', () => {
  it.each([
    [41, '140.00', 'Up to 41 gal on your card'],
    [null, '140.00', 'Up to $140.00 on your card'],
  ])('describes maxGallons=%s and maxAmount=%s', async (maxGallons, maxAmount, expected) => {
    stubCardCheck({ maxGallons, maxAmount });
    await renderSheet();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('warns when the pump may stop before the allowance', async () => {
    stubCardCheck({ mayStopEarlier: true });
    await renderSheet();

    expect(await screen.findByText(/may stop the pump earlier/)).toBeOnTheScreen();
    expect(screen.getByText('Up to 41 gal on your card')).toBeOnTheScreen();
  });

  it('checks again for another fuel', async () => {
    await renderSheet();
    await screen.findByText('Up to 41 gal on your card');
    stubCardCheck({ isAllowed: false, reason: 'Regular is not allowed on this card.' });

    fireEvent.press(await screen.findByRole('radio', { name: /^Regular/ }));

    expect(await screen.findByText('Regular is not allowed on this card.')).toBeOnTheScreen();
    expect(getRequests('get', CHECK_PATH).at(-1)?.query).toEqual({ fuel: 'regular' });
  });

  it('links to My card when a limit blocks it', async () => {
    stubCardCheck({ isAllowed: false, reason: 'Daily limit reached.', isOverridable: true });
    await renderSheet();

    fireEvent.press(await screen.findByRole('button', { name: 'My card' }));

    expect(mockNavigate).toHaveBeenCalledWith('MyCard');
  });

  it('promises nothing when the check fails', async () => {
    stubFailure('get', CHECK_PATH, 'timeout');
    await renderSheet();

    expect(await screen.findByText("We couldn't check your card.")).toBeOnTheScreen();
  });
});

describe('location report', () => {
  async function typeNote() {
    stubApi('post', REPORT_PATH, { id: 'report-1', at: '2026-09-08T12:00:00Z' });
    await renderSheet();
    fireEvent.press(await screen.findByRole('button', { name: 'Report wrong location' }));
    fireEvent.changeText(await screen.findByLabelText(/Where is it really/), ' Across I-35 ');
    return screen.findByRole('checkbox', { name: 'Include my current position' });
  }

  function pressSend() {
    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  }

  it('sends the note and the position', async () => {
    await typeNote();

    pressSend();

    await screen.findByText('Thanks. Your report was sent.');
    expect(getRequests('post', REPORT_PATH)[0]?.body).toEqual({ note: 'Across I-35', ...POSITION });
  });

  it('omits the position when it is unchecked', async () => {
    fireEvent.press(await typeNote());

    pressSend();

    await screen.findByText('Thanks. Your report was sent.');
    expect(getRequests('post', REPORT_PATH)[0]?.body).toEqual({ note: 'Across I-35' });
  });

  it('shows the reason of a refusal and keeps the note', async () => {
    await typeNote();
    stubRefusal('post', REPORT_PATH, { status: 429, reason: 'Too many reports.' });

    pressSend();

    expect(await screen.findByText('Too many reports.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/Across I-35/)).toBeOnTheScreen();
  });
});
