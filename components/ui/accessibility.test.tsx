import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { Banner, ListRow, Select } from '.';
import { FieldFrame } from './FieldFrame';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

it.each([
  ['a field error', <FieldFrame key="field" errorMessage="Not saved." />],
  ['an error banner', <Banner key="banner" tone="danger" message="Not saved." />],
])('announces %s once: by a call on iOS, and by a live region on Android', (_, element) => {
  render(element);
  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Not saved.'] : [],
  );
});

it('does not announce an informational banner', () => {
  render(<Banner message="A payment is pending." />);
  expect(announce).not.toHaveBeenCalled();
});

it("keeps Android's picker visible to TalkBack", () => {
  render(<Select label="Role" options={[]} value={null} onChange={jest.fn()} />);
  const { headlessAndroidPicker } = screen.UNSAFE_getByType(PickerSelect).props.style;
  expect(headlessAndroidPicker.opacity).toBeGreaterThan(0);
});

it.each([
  [1, undefined],
  [2, 'wrap'],
])("at fontScale=%d, a row's flexWrap is %s", (fontScale, expectedFlexWrap) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ListRow isPlain title="Northway Fuel" />);
  const [, row] = screen.UNSAFE_getAllByType(View);
  expect(StyleSheet.flatten(row?.props.style).flexWrap).toBe(expectedFlexWrap);
});
