import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { systemClock } from '../mobile/adapters/clock';
import { phoneCrypto } from '../mobile/adapters/crypto';
import { phoneHaptics } from '../mobile/adapters/haptics';
import { phoneLinkModule } from './modules/phone-link';
import { type WearAdapters, WearApp } from './WearApp';

const adapters: WearAdapters = {
  clock: systemClock,
  configurationStorage: AsyncStorage,
  crypto: phoneCrypto,
  haptics: phoneHaptics,
  phoneLink: phoneLinkModule,
};

registerRootComponent(() => createElement(WearApp, { adapters }));
