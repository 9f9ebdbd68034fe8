import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PYTHON, SERVER_DIRECTORY } from '../../dev/stack/paths';
import type { StackInfo } from '../../dev/stack/stack';

/** Runs an operator command against `stack`, and returns its standard output. */
export async function runOperatorCommand(stack: StackInfo, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    PYTHON,
    ['-m', 'flask', '--app=netgallon.app', ...args],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...stack.pythonEnvironment } },
  );
  return stdout;
}
