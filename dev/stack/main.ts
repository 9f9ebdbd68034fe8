/** `npm run dev [-- --reset]` and `npm run dev:phone`. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import accounts from '../accounts.json';
import { createStackConfig, getDevDatabaseName } from './config';
import { StackError } from './errors';
import { startPhoneMetro, startPreviewMetro } from './expo';
import { DEV_STACK_FILE } from './paths';
import { readDevPorts } from './ports';
import { Stack, type StackInfo } from './stack';
import { watchPythonSource } from './watch';

function readOsmFile(): string | undefined {
  const osmFile = process.env.DEV_OSM_FILE;
  if (!osmFile) return undefined;
  if (!fs.existsSync(osmFile)) throw new StackError(`DEV_OSM_FILE=${osmFile} does not exist.`);
  return path.resolve(osmFile);
}

function findLanAddress(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  const lanAddress = process.env.LAN_ADDRESS || lanInterface?.address;
  if (!lanAddress) throw new StackError('No network address was found. Set LAN_ADDRESS.');
  return lanAddress;
}

function printSummary(info: StackInfo, isPhone: boolean): void {
  const logins = accounts.map(
    ({ email, password, role, fleet }) =>
      `  ${email.padEnd(26)}${password}  ${role.padEnd(9)}${fleet ?? '(no fleet)'}`,
  );
  const lines = [
    '',
    'Netgallon is running.',
    ...(isPhone ? [] : [`  App preview     ${info.previewUrl}`]),
    `  API             ${info.apiUrl}`,
    `  Agent console   ${info.apiUrl}/console`,
    `  Fake gateway    ${info.gatewayUrl}  (mail, pushes, card orders, pump, payments)`,
    '',
    'Test logins',
    ...logins,
    '',
    `Sample start address: ${info.sampleStartAddress}`,
    'Press Ctrl-C to stop.',
    '',
  ];
  console.log(lines.join('\n'));
}

function stopOnSignal(stack: Stack): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      fs.rmSync(DEV_STACK_FILE, { force: true });
      void stack.stop().then(() => process.exit(0));
    });
  }
}

async function runDevStack(): Promise<void> {
  const { values } = parseArgs({
    options: {
      phone: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const osmFile = readOsmFile();
  const stack = new Stack(
    createStackConfig({
      databaseName: getDevDatabaseName(osmFile),
      ports: await readDevPorts(),
      osmFile,
      lanAddress: values.phone ? findLanAddress() : undefined,
    }),
  );
  stopOnSignal(stack);
  try {
    const info = await stack.start({ shouldReset: values.reset });
    await (values.phone ? startPhoneMetro(stack) : startPreviewMetro(stack));
    fs.writeFileSync(DEV_STACK_FILE, JSON.stringify(info));
    watchPythonSource(stack);
    printSummary(info, values.phone);
  } catch (error) {
    await stack.stop();
    throw error;
  }
}

runDevStack().catch((error: unknown) => {
  console.error(error instanceof StackError ? error.message : error);
  process.exit(1);
});
