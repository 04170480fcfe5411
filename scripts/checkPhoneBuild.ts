import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { listPhoneModules, PROJECT_ROOT, runExpo, withScratchDirectory } from './phoneBundles';

const RELEASE_PATHS = ['app.json', 'package.json', 'assets', 'modules'];

function checkBundles(): void {
  const modulePaths = listPhoneModules();
  assert.ok(modulePaths.includes('index.tsx'), 'the source maps do not list the entry point');
  assert.deepEqual(
    modulePaths.filter((modulePath) => /^(dev|tests|bench|scripts)\//.test(modulePath)),
    [],
  );
  console.log(
    `The iOS and Android bundles hold ${modulePaths.length} modules, none of them development code.`,
  );
}

function checkNativeProjects(directory: string): void {
  for (const releasePath of RELEASE_PATHS) {
    cpSync(path.join(PROJECT_ROOT, releasePath), path.join(directory, releasePath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);

  const manifest = readFileSync(path.join(directory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\s*\/>/g),
  ];
  assert.deepEqual(permissions.map((match) => match[1]).sort(), ['INTERNET', 'VIBRATE']);

  const infoPlist = readFileSync(path.join(directory, 'ios/Topicscope/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  console.log('The generated native projects ask only for the permissions in use.');
}

checkBundles();
withScratchDirectory(checkNativeProjects);
