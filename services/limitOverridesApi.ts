import type { LimitOverride, OverrideDecision } from '@/types/cards';
import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export type OverrideFilter = 'requested' | 'closed';

export function fetchLimitOverrides(
  query: { status: OverrideFilter; cursor?: string },
  signal: AbortSignal,
): Promise<Schema<'LimitOverridePage'>> {
  return sendRequest('get', '/limit-overrides', { query, signal });
}

export function requestLimitOverride(body: Schema<'LimitOverrideRequest'>): Promise<LimitOverride> {
  return sendRequest('post', '/me/card/limit-overrides', { body });
}

export function decideLimitOverride(
  overrideId: string,
  decision: OverrideDecision,
): Promise<LimitOverride> {
  const path = { override_id: overrideId };
  return sendRequest('post', `/limit-overrides/{override_id}/${decision}`, { path });
}
