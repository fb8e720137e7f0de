import { spawn } from 'node:child_process';

import { findChromium } from '../chromium';
import { buildDesktop, OUTPUT_DIRECTORY } from './buildDesktop';
import { DESKTOP_HOST, startDesktopServer } from './desktopServer';

/** Never change the host or the port: a browser keeps each origin's storage separate. */
const DESKTOP_PORT = 28417;
const DESKTOP_URL = `http://${DESKTOP_HOST}:${DESKTOP_PORT}/`;

async function openDesktop() {
  const chromiumPath = findChromium();
  // Listening first reports a taken port before the build replaces the files that it may serve.
  await startDesktopServer(OUTPUT_DIRECTORY, DESKTOP_PORT);
  console.log('Building the desktop app...');
  await buildDesktop();
  console.log(`Serving ${DESKTOP_URL}. Once the app is installed, stop this server with Ctrl+C.`);
  spawn(chromiumPath, [DESKTOP_URL], { detached: true, stdio: 'ignore' }).unref();
}

openDesktop().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${DESKTOP_PORT} is in use. Stop the program that listens on it: the book is stored under ${DESKTOP_URL}, so no other port can open it.`
      : error,
  );
  process.exit(1);
});
