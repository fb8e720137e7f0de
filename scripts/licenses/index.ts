import { writeFileSync } from 'node:fs';

import { exportBundles } from '../productionBundles';
import { collectBundledLicenses } from './bundledLicenses';

const OUTPUT_PATH = 'mobile/screens/about/licenses.json';

void collectBundledLicenses(exportBundles()).then((licenses) =>
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`),
);
