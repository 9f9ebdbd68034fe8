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
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, component]) => (
        // ScreenMap has already matched each component's props to its route name.
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
