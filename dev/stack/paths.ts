import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Exists while `npm run dev` is running, and holds its `StackInfo`. */
export const DEV_STACK_FILE = path.join(DATA_DIRECTORY, 'stack.json');
