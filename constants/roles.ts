import type { Role } from '@/types/session';

export const ROLES = ['driver', 'manager'] as const satisfies Role[];

export const ROLE_LABELS: Record<Role, string> = { driver: 'Driver', manager: 'Fleet manager' };
