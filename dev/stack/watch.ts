import fs from 'node:fs';
import path from 'node:path';

import type { ManagedProcess } from './managedProcess';
import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import type { Stack } from './stack';

const DEBOUNCE_MS = 500;

function restartOnChange(directory: string, processes: ManagedProcess[]): void {
  let debounceTimer: NodeJS.Timeout | undefined;
  const restartProcesses = () => {
    console.log(`${path.relative(process.cwd(), directory)} changed; restarting.`);
    for (const managedProcess of processes) {
      managedProcess
        .stop()
        .then(() => managedProcess.start())
        .catch((error: Error) => console.error(error.message));
    }
  };
  // Each directory is watched separately: on Linux, a recursive watcher loses a replaced file.
  const subdirectories = fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== '__pycache__')
    .map((entry) => path.join(entry.parentPath, entry.name));
  for (const watchedDirectory of [directory, ...subdirectories]) {
    fs.watch(watchedDirectory, (_event, fileName) => {
      if (!/\.(py|html|txt)$/.test(fileName ?? '')) return;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(restartProcesses, DEBOUNCE_MS);
    });
  }
}

/** Restarts each Python process when its source changes. */
export function watchPythonSource(stack: Stack): void {
  restartOnChange(path.join(SERVER_DIRECTORY, 'netgallon'), [stack.api, stack.worker]);
  restartOnChange(path.join(DEV_DIRECTORY, 'netgallon_dev/routes'), [stack.api]);
  restartOnChange(path.join(DEV_DIRECTORY, 'netgallon_dev/gateway'), [stack.gateway]);
}
