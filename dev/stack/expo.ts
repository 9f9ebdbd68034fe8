import fs from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, EXPO_CLI, ROOT_DIRECTORY } from './paths';
import type { Stack } from './stack';

const MAPLIBRE_WORKER_FILES = ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs'];

// Metro caches a module with its EXPO_PUBLIC_ values inlined. Exporting with a constant and
// replacing it afterwards keeps that cache valid although the API's port differs on every run.
const API_URL_PLACEHOLDER = 'http://api-url-placeholder.invalid';

// The browser preview needs neither Expo's servers nor the React Native DevTools download.
const PREVIEW_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** MapLibre loads its web worker by URL, so Metro does not bundle it. */
function copyMaplibreWorker(): void {
  for (const fileName of MAPLIBRE_WORKER_FILES) {
    fs.cpSync(
      path.join(ROOT_DIRECTORY, 'node_modules/maplibre-gl/dist', fileName),
      path.join(DEV_DIRECTORY, 'public/maplibre', fileName),
    );
  }
}

/** Serves the dev entry to a browser, rebuilding on every edit. */
export function startPreviewMetro(stack: Stack): Promise<void> {
  const { ports, apiUrl } = stack.config;
  copyMaplibreWorker();
  return stack
    .addProcess({
      name: 'metro',
      command: process.execPath,
      args: [EXPO_CLI, 'start', '--web', '--port', String(ports.preview)],
      cwd: DEV_DIRECTORY,
      env: { ...PREVIEW_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
      port: ports.preview,
    })
    .start();
}

/** Serves the production entry to a development build on a phone. */
export function startPhoneMetro(stack: Stack): Promise<void> {
  const { ports, apiUrl } = stack.config;
  return stack
    .addProcess({
      name: 'metro',
      command: process.execPath,
      args: [EXPO_CLI, 'start', '--dev-client', '--lan', '--port', String(ports.preview)],
      cwd: ROOT_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
      port: ports.preview,
      isInteractive: true,
    })
    .start();
}

/** Exports the dev entry into `outputDirectory` and serves it as static files. */
export async function startStaticPreview(stack: Stack, outputDirectory: string): Promise<void> {
  const { ports, apiUrl } = stack.config;
  copyMaplibreWorker();
  await stack
    .addProcess({
      name: 'export',
      command: process.execPath,
      args: [EXPO_CLI, 'export', '--platform=web', '--no-minify', '--output-dir', outputDirectory],
      cwd: DEV_DIRECTORY,
      env: { ...PREVIEW_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER },
    })
    .run();

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/web');
  for (const fileName of fs.readdirSync(bundleDirectory)) {
    const bundleFile = path.join(bundleDirectory, fileName);
    const source = fs.readFileSync(bundleFile, 'utf8');
    fs.writeFileSync(bundleFile, source.replaceAll(API_URL_PLACEHOLDER, apiUrl));
  }

  const previewArgs = ['netgallon_dev.preview', outputDirectory, String(ports.preview)];
  await stack.addPythonProcess('preview', previewArgs, ports.preview).start();
}
