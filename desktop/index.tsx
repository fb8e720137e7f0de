import './browser.css';
import './configureZod';

import { registerRootComponent } from 'expo';

import { App } from '../mobile/App';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { createStoragePersistence } from './adapters/storagePersistence';

const adapters = {
  ...createBrowserAdapters('latchbook'),
  storagePersistence: createStoragePersistence(),
};

void navigator.serviceWorker.register('/serviceWorker.js');
registerRootComponent(() => <App adapters={adapters} />);
