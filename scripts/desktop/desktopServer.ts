import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import serveHandler from 'serve-handler';

export const DESKTOP_HOST = '127.0.0.1';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  "connect-src 'self'",
  // react-native-web and expo-font write their rules into inline style elements.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The service worker caches these with each response, so they also apply offline. */
const SECURITY_HEADERS = new Headers({
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
});

/** Serves `directory` on the loopback interface. Rejects with EADDRINUSE when `port` is taken. */
export async function startDesktopServer(directory: string, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    response.setHeaders(SECURITY_HEADERS);
    void serveHandler(request, response, { public: directory, directoryListing: false });
  });
  await once(server.listen(port, DESKTOP_HOST), 'listening');
  return server;
}
