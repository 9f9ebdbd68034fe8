import type { KeepAwakeAdapter } from '@/types/adapters/keepAwake';

export function createFakeKeepAwake(): KeepAwakeAdapter {
  return { activate: jest.fn(async () => undefined), deactivate: jest.fn(async () => undefined) };
}
