import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveVehicle, useVehicleStore } from '@/stores/vehicleStore';
import { buildUser, renderWithProviders } from '@/testing';
import { DEFAULT_VEHICLE } from '@/utils/vehicle';

import { VehicleChip } from './VehicleChip';

const DEFAULT_LABEL = '13 ft 6 in · 80,000 lb';

async function saveTruck(feet: string, inches: string, pounds: string) {
  await renderWithProviders(<VehicleChip />);
  fireEvent.press(screen.getByText(DEFAULT_LABEL));
  fireEvent.changeText(await screen.findByLabelText('Height, feet'), feet);
  fireEvent.changeText(screen.getByLabelText('Height, inches'), inches);
  fireEvent.changeText(screen.getByLabelText('Gross weight'), pounds);
  await act(async () => fireEvent.press(screen.getByText('Save vehicle')));
}

async function restoreVehicles(storedJson: string | null) {
  await act(async () => {
    useVehicleStore.setState(useVehicleStore.getInitialState());
    await AsyncStorage.setItem('vehicles', storedJson ?? '');
    await useVehicleStore.persist.rehydrate();
  });
}

beforeEach(() => useVehicleStore.setState(useVehicleStore.getInitialState()));

it('saves another truck size as people type it', async () => {
  await saveTruck(' 11 ', '', '26,000');

  expect(screen.getByText('11 ft · 26,000 lb')).toBeOnTheScreen();
});

it.each([
  ['13.5', '0', '80000', 'Enter a whole number from 6 to 19.'],
  ['13', '12', '80000', 'Enter a whole number from 0 to 11.'],
  ['13', '6', '40', 'Enter a whole number from 2,000 to 200,000.'],
])('refuses %s ft %s in and %s lb', async (feet, inches, pounds, expectedMessage) => {
  await saveTruck(feet, inches, pounds);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText(DEFAULT_LABEL, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('restores the vehicle from storage', async () => {
  await saveTruck('12', '2', '33000');

  await restoreVehicles(await AsyncStorage.getItem('vehicles'));

  expect(screen.getByText('12 ft 2 in · 33,000 lb')).toBeOnTheScreen();
});

it('uses the default truck when the stored value is invalid', async () => {
  await renderWithProviders(<VehicleChip />, { user: buildUser({ id: 'pat' }) });

  await restoreVehicles('{"state":{"vehicleByUserId":{"pat":{"kind":"boat"}}},"version":0}');

  expect(screen.getByText(DEFAULT_LABEL)).toBeOnTheScreen();
});

it("does not give one user another user's car", async () => {
  await renderWithProviders(<VehicleChip />, { user: buildUser({ id: 'pat' }) });
  act(() => saveVehicle({ ...DEFAULT_VEHICLE, kind: 'car' }));
  screen.unmount();

  await renderWithProviders(<VehicleChip />, { user: buildUser({ id: 'lee' }) });

  expect(screen.getByText(DEFAULT_LABEL)).toBeOnTheScreen();
});

it('cannot be changed while offline', async () => {
  await renderWithProviders(<VehicleChip />, { isOnline: false });

  fireEvent.press(screen.getByText(DEFAULT_LABEL));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Your vehicle')).toBeNull();
});
