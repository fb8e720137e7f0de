import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createPhoneAdapters } from './adapters/phoneAdapters';
import { App } from './App';

const adapters = createPhoneAdapters();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters, onReady: SplashScreen.hide }));
