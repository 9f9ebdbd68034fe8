import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { createStackConfig } from '../../dev/stack/config';
import { startStaticPreview } from '../../dev/stack/expo';
import { DEV_STACK_FILE } from '../../dev/stack/paths';
import { findFreePorts } from '../../dev/stack/ports';
import { Stack } from '../../dev/stack/stack';

type Teardown = () => Promise<void>;

async function startIsolatedStack(): Promise<Teardown> {
  const databaseName = `netgallon_e2e_${randomBytes(4).toString('hex')}`;
  const stack = new Stack(createStackConfig({ databaseName, ports: await findFreePorts() }));
  const removeStack = async () => {
    await stack.stop();
    await stack.removeStorage();
  };
  // Playwright runs the teardown on SIGINT only.
  for (const signal of ['SIGTERM', 'SIGHUP']) {
    process.once(signal, () => void removeStack().finally(() => process.exit(1)));
  }
  try {
    process.env.E2E_STACK_INFO = JSON.stringify(await stack.start());
    await startStaticPreview(stack, path.join(stack.config.dataDirectory, 'web'));
  } catch (error) {
    await removeStack();
    throw error;
  }
  return removeStack;
}

/** Publishes the stack's `StackInfo` to the test worker as E2E_STACK_INFO. */
export default async function setUpStack(): Promise<Teardown | undefined> {
  if (!process.env.E2E_USE_DEV_STACK) return startIsolatedStack();
  if (!fs.existsSync(DEV_STACK_FILE)) {
    throw new Error('E2E_USE_DEV_STACK is set, but npm run dev is not running.');
  }
  process.env.E2E_STACK_INFO = fs.readFileSync(DEV_STACK_FILE, 'utf8');
  return undefined;
}
