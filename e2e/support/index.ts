export { expect } from '@playwright/test';

export { accounts, type TestFleet, type TestUser } from './accounts';
export { test } from './fixtures';
