import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { nativeAdapters } from '@/native';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
