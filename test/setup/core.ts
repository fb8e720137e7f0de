import fc from 'fast-check';

import { runCleanups } from '../support/cleanup';

fc.configureGlobal({ seed: 20_270_318, numRuns: 50 });

afterEach(runCleanups);
