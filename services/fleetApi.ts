import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export type FleetSettings = Schema<'FleetSettings'>;

export function fetchFleetSettings(signal: AbortSignal): Promise<FleetSettings> {
  return sendRequest('get', '/fleet', { signal });
}

export function updateFleetSettings(body: Schema<'FleetSettingsChange'>): Promise<FleetSettings> {
  return sendRequest('put', '/fleet', { body });
}
