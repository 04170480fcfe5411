import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';
import { listPhoneModules, PROJECT_ROOT } from './phoneBundles';

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

function readLicense(packageDirectory: string): LicenseEntry {
  const directory = path.join(PROJECT_ROOT, packageDirectory);
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  // License files are wrapped at 80 columns, which a phone would wrap again.
  const text = texts
    .join('\n\n')
    .replaceAll('\r', '')
    .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
    .trim();
  return { name, license, text: text || `${name} is published under the ${license} license.` };
}

/** Writes the licenses of the direct dependencies and of every package in the phone bundles. */
function collectLicenses(): void {
  const packageDirectories = [
    ...Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}`),
    ...listPhoneModules().flatMap(
      (modulePath) => modulePath.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
    ),
  ];
  const entriesByName = new Map(
    [...new Set(packageDirectories)].map(readLicense).map((entry) => [entry.name, entry]),
  );
  const entries = [...entriesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  writeFileSync(
    path.join(PROJECT_ROOT, 'assets/licenses.json'),
    `${JSON.stringify(entries, undefined, 2)}\n`,
  );
}

collectLicenses();
