import { readFileSync } from 'node:fs';

interface LockfilePackage {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  /** A build tool's binary for one operating system. */
  optional?: boolean;
  /** One of this project's own workspaces. */
  link?: boolean;
}

/** Returns the licence of each direct and transitive production dependency, by sorted name. */
export function collectLicenses(): Record<string, string> {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: Record<string, LockfilePackage>;
  };
  const licensesByName = new Map<string, Set<string>>();
  for (const [path, { license, dev, devOptional, optional, link }] of Object.entries(packages)) {
    const name = /.*node_modules\/(.+)$/.exec(path)?.[1];
    if (!name || dev || devOptional || optional || link) continue;
    if (!license) throw new Error(`package-lock.json has no license for ${path}`);
    // Two installed versions of one package can have different licences.
    licensesByName.set(name, new Set(licensesByName.get(name)).add(license));
  }
  return Object.fromEntries(
    [...licensesByName]
      .sort(([leftName], [rightName]) => (leftName < rightName ? -1 : 1))
      .map(([name, licenses]) => [name, [...licenses].sort().join(', ')]),
  );
}
