import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/index.ts';
const NON_RELEASE_SOURCE = /^\/(dev|test|e2e|benchmarks|server)\//;
const BYTES_PER_MEGABYTE = 1e6;

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

function listNonReleaseSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // With another path format, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  return sources.filter((source) => NON_RELEASE_SOURCE.test(source));
}

/** Exports the Hermes bundles, prints their sizes and returns one message per violation. */
export function checkBundles(outputDirectory: string): string[] {
  runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory], '.');
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );

  return PLATFORMS.flatMap((platform) => {
    const { bundle, assets } = metadata.fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    const assetPaths = assets.map((asset) => path.join(outputDirectory, asset.path));
    console.log(
      `${platform}: bundle ${formatTotalSize([bundlePath])}, assets ${formatTotalSize(assetPaths)}`,
    );
    return listNonReleaseSources(bundlePath).map(
      (source) => `${platform} bundle contains ${source}`,
    );
  });
}
