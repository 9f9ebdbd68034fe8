import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScreenMap } from '@/types/navigation';

const Stack = createNativeStackNavigator();

/** A stack that opens on the first of `screens`. Each screen draws its own header. */
export function ScreenStack({
  screens,
}: {
  screens: ScreenMap & { Tabs?: ComponentType };
}): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  // From iOS 26 the default back gesture starts anywhere, and would take drags on maps and charts.
  const screenOptions = { headerShown: false, animation, fullScreenGestureEnabled: false } as const;
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {Object.entries(screens).map(([name, component]) => (
        // ScreenMap has already matched each component's props to its route name.
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
