import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export function fetchDashboard(signal: AbortSignal): Promise<Schema<'Dashboard'>> {
  return sendRequest('get', '/dashboard', { signal });
}
