import './watchSimulator.css';

import type { PropsWithChildren } from 'react';

import { useObservable } from '../../mobile/hooks/useObservable';
import { createObservable } from '../../src/common/observable';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { WatchLink } from '../../src/ports/watch';
import { WearApp } from '../../wear/WearApp';
import type { DevMenu } from '../devMenu';
import { FakeWatchConnection } from '../fakes/fakeWatchConnection';

const connection = new FakeWatchConnection(sessionStorage);
const isWatchShown = createObservable(new URLSearchParams(location.search).has('watch'));

export function createDevWatchLink(menu: DevMenu): WatchLink {
  menu.addAction('Show or hide the watch', () => isWatchShown.setValue(!isWatchShown.getValue()));
  return connection.watchLink;
}

/** Shows the Wear OS app beside the phone, which is `children`, when the dev menu asks for it. */
export function WatchSimulator({
  adapters: { clock, crypto },
  children,
}: PropsWithChildren<{ adapters: CoreAdapters }>) {
  const isShown = useObservable(isWatchShown);
  return (
    <div id="devices">
      <div id="phone">{children}</div>
      {isShown && (
        <aside id="watch" aria-label="Simulated watch">
          <div id="watch-screen">
            <WearApp adapters={{ clock, crypto, ...connection.watchAdapters }} />
          </div>
          <label>
            <input
              type="checkbox"
              role="switch"
              defaultChecked={connection.mode === 'connected'}
              onChange={({ target }) =>
                connection.setMode(target.checked ? 'connected' : 'disconnected')
              }
            />
            In range of the phone
          </label>
        </aside>
      )}
    </div>
  );
}
