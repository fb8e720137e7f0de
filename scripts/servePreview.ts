import { createServer } from 'node:http';
import { resolve } from 'node:path';

import serveHandler from 'serve-handler';

import { buildWorkers } from './desktop/buildWorkers';
import { runExpo } from './expoCli';

// Builds the dev entry and serves it on the loopback port given as the first argument.
const outputDirectory = resolve('dev/dist');

buildWorkers('dev');
runExpo(['export', '--platform', 'web', '--no-minify'], 'dev');
createServer(
  (request, response) => void serveHandler(request, response, { public: outputDirectory }),
).listen(Number(process.argv[2]), '127.0.0.1');
