import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '@/app/App';

import { browserAdapters } from './adapters';
import { simulator } from './simulator/simulator';
import { SimulatorControl } from './simulator/SimulatorControl';

// The bottom sheet's text input calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

window.simulator = simulator;

registerRootComponent(() => (
  <>
    <App adapters={browserAdapters} />
    <SimulatorControl />
  </>
));
