export { expect } from '@playwright/test';

export { accounts } from './accounts';
export { pressButton } from './actions';
export { test } from './fixtures';
