import { writeFileSync } from 'node:fs';

import { collectLicenses } from './collectLicenses';

const OUTPUT_PATH = 'mobile/screens/about/licenses.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
