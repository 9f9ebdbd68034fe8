/** Generates the OpenAPI document and the app's API types. `--check` only reports stale ones. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../stack/paths';

const SPEC_FILE = 'server/openapi.json';
const TYPES_FILE = 'types/api.d.ts';

function generateFiles(outputDirectory: string): void {
  const specFile = path.join(outputDirectory, SPEC_FILE);
  const typesFile = path.join(outputDirectory, TYPES_FILE);
  fs.mkdirSync(path.dirname(specFile), { recursive: true });
  execFileSync(PYTHON, ['-m', 'netgallon.openapi', specFile], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/openapi-typescript'),
    [specFile, '--default-non-nullable=false', '--output', typesFile],
    { stdio: 'inherit' },
  );
}

function checkFiles(): void {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'netgallon-api-'));
  try {
    generateFiles(temporaryDirectory);
    for (const file of [SPEC_FILE, TYPES_FILE]) {
      const expected = fs.readFileSync(path.join(temporaryDirectory, file));
      if (!expected.equals(fs.readFileSync(path.join(ROOT_DIRECTORY, file)))) {
        console.error(`${file} is stale. Run: npm run api:generate`);
        process.exitCode = 1;
      }
    }
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

if (process.argv.includes('--check')) {
  checkFiles();
} else {
  generateFiles(ROOT_DIRECTORY);
}
