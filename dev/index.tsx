import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import { clear } from 'idb-keyval';

import { App } from '../mobile/App';
import { createDevAdapters } from './devAdapters';
import { DevMenu } from './devMenu';
import { createSampleBook } from './sample/sampleBook';
import { SAMPLE_PASSWORD } from './sample/samplePassword';

async function resetPreview(query: string) {
  await clear();
  localStorage.clear();
  location.assign(`/${query}`);
}

async function startPreview() {
  const menu = new DevMenu();
  const adapters = createDevAdapters(menu);
  menu.addAction('Reset to a fresh install', () => resetPreview(''));
  menu.addAction(`Reset to the sample book ("${SAMPLE_PASSWORD}")`, () => resetPreview('?sample'));

  if (new URLSearchParams(location.search).has('sample')) await createSampleBook(adapters);
  registerRootComponent(() => <App adapters={adapters} />);
}

void startPreview();
