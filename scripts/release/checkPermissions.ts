import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.js', 'assets', 'modules'];

const MANIFESTS = [
  {
    platform: 'ios',
    filePath: 'ios/Pleat/Info.plist',
    permissionPattern: /<key>NS(\w+)UsageDescription<\/key>/g,
    allowedPermissions: ['Camera', 'LocationWhenInUse', 'PhotoLibrary'],
  },
  {
    platform: 'android',
    filePath: 'android/app/src/main/AndroidManifest.xml',
    // A blocked permission stays in the manifest with `tools:node="remove"`.
    permissionPattern: /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g,
    allowedPermissions: ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE'],
  },
];

function listUnexpectedPermissions(projectDirectory: string): string[] {
  return MANIFESTS.flatMap(({ platform, filePath, permissionPattern, allowedPermissions }) => {
    const manifest = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    const permissions = [...manifest.matchAll(permissionPattern)].map(([, name]) => name);
    console.log(`${platform}: permissions ${permissions.join(', ')}`);
    return permissions
      .filter((name) => !allowedPermissions.includes(name))
      .map((name) => `${filePath} requests ${name}`);
  });
}

/** Generates the native projects and returns one message per permission that the app does not use. */
export function checkPermissions(): string[] {
  // Prebuild rewrites package.json, so it runs in a copy.
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pleat-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectDirectory);
    return listUnexpectedPermissions(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
