import '@expo/metro-runtime';
import '../desktop/browser.css';

import { registerRootComponent } from 'expo';
import { clear } from 'idb-keyval';

import { App } from '../mobile/App';
import type { Adapters } from '../mobile/state/adapters';
import type { Files } from '../src/ports/files';
import type { Session } from '../src/session/session';
import { createDevAdapters } from './devAdapters';
import { DevMenu } from './devMenu';
import { addLargeBookRecords } from './sample/largeBook';
import { createSampleBook } from './sample/sampleBook';
import { SAMPLE_PASSWORD } from './sample/samplePassword';
import { WatchSimulator } from './watch/WatchSimulator';

// `?sample` creates the sample book, and `?watch` shows the watch. Each `?device=<name>` keeps a
// book of its own. `?sample&records=<count>&seed=<number>` generates a book of that size instead.
const query = new URLSearchParams(location.search);

async function resetPreview(files: Files, { hasSample }: { hasSample: boolean }) {
  await files.deleteDirectory('');
  await clear();
  localStorage.clear();
  sessionStorage.clear();
  query.delete('records');
  if (hasSample) query.set('sample', '');
  else query.delete('sample');
  location.assign(`/?${query}`);
}

/** A window that does not own the storage would wait for it, with nothing rendered. */
function checkOwnership({ windowOwnership }: Adapters): Promise<boolean> {
  const status = windowOwnership?.status;
  return new Promise((resolve) => status?.subscribe(() => resolve(status.getValue() === 'owner')));
}

function addGeneratedRecords(session: Session) {
  return addLargeBookRecords(session, {
    content: 'mixed',
    recordCount: Number(query.get('records')),
    seed: Number(query.get('seed') ?? 1),
  });
}

async function startPreview() {
  const menu = new DevMenu();
  const adapters = createDevAdapters(menu, query.get('device') ?? 'first');
  menu.addAction('Reset to a fresh install', () =>
    resetPreview(adapters.files, { hasSample: false }),
  );
  menu.addAction(`Reset to the sample book ("${SAMPLE_PASSWORD}")`, () =>
    resetPreview(adapters.files, { hasSample: true }),
  );

  if (query.has('sample') && (await checkOwnership(adapters)))
    await createSampleBook(adapters, query.has('records') ? addGeneratedRecords : undefined);
  registerRootComponent(() => (
    <WatchSimulator adapters={adapters}>
      <App adapters={adapters} />
    </WatchSimulator>
  ));
}

void startPreview();
