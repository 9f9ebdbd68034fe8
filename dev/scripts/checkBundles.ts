/** Exports the iOS and Android bundles, and fails when one is too large or holds dev code. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import accounts from '../accounts.json';
import { EXPO_CLI, ROOT_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const DEV_MODULE_PATTERN =
  /^\/?(dev|e2e|testing)\/|node_modules\/(maplibre-gl|react-native-web|react-dom)\//;

function exportBundles(): void {
  const args = ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync(process.execPath, [EXPO_CLI, ...args, '--output-dir', OUTPUT_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

function findBundleProblems(platform: string): string[] {
  const metadata = JSON.parse(
    fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  const bundleFile = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const bundle = fs.readFileSync(bundleFile);
  const sourceMap: { sources: string[] } = JSON.parse(fs.readFileSync(`${bundleFile}.map`, 'utf8'));
  console.log(`${platform}: ${bundle.length} bytes, ${sourceMap.sources.length} modules`);

  const problems = sourceMap.sources
    .filter((source) => DEV_MODULE_PATTERN.test(source))
    .map((source) => `contains the dev module ${source}`);
  if (accounts.some(({ password }) => bundle.includes(password))) {
    problems.push('contains a password from dev/accounts.json');
  }
  if (bundle.length >= MAX_BUNDLE_BYTES) {
    problems.push(`has ${bundle.length} bytes; MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}

exportBundles();
for (const problem of PLATFORMS.flatMap(findBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
