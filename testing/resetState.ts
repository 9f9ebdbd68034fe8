import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { useFinderPreferencesStore } from '@/stores/finderPreferencesStore';

import { resetApiStubs } from './apiStubs';
import { resetMemory } from './resetMemory';

configure({ asyncUtilTimeout: 15_000 });

// react-query notifies components from a timer, which no test can wrap in act itself.
notifyManager.setNotifyFunction((notify) => void act(notify));

// Unreferenced, so that react-query's garbage collection timers do not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  resetMemory();
  resetApiStubs();
  useFinderPreferencesStore.setState(useFinderPreferencesStore.getInitialState());
  await AsyncStorage.clear();
});
