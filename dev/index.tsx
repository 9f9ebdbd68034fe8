import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '@/app/App';

import { browserAdapters } from './adapters';

// The bottom sheet's text input calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

registerRootComponent(() => <App adapters={browserAdapters} />);
