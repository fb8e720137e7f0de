import { readFileSync } from 'node:fs';

/** Captures the name after the last `node_modules`; the whole match is the lockfile's key. */
const PACKAGE_PATH = /(?:node_modules\/.*)?node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns the licence of each package that has a file in `sourcePaths`, by sorted name. */
export function collectLicenses(sourcePaths: string[]): Record<string, string> {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: Record<string, { license?: string }>;
  };
  const licensesByName = new Map<string, Set<string>>();
  for (const sourcePath of sourcePaths) {
    const [packagePath, name] = PACKAGE_PATH.exec(sourcePath) ?? [];
    if (!packagePath || !name) continue;
    const license = packages[packagePath]?.license;
    if (!license) throw new Error(`package-lock.json has no license for ${packagePath}`);
    // Two installed versions of one package can have different licences.
    licensesByName.set(name, new Set(licensesByName.get(name)).add(license));
  }
  return Object.fromEntries(
    [...licensesByName]
      .sort(([leftName], [rightName]) => (leftName < rightName ? -1 : 1))
      .map(([name, licenses]) => [name, [...licenses].sort().join(', ')]),
  );
}
