import {
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, { pointerEvents }]} />;
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

/** By default a sheet's body, background and handle are announced as sliders that adjust nothing. */
export const SHEET_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: Background,
  handleComponent: Handle,
};
