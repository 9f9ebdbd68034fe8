import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { DashboardScreen } from './DashboardScreen';

export const dashboardScreens: ScreenMap = { Dashboard: requireManager(DashboardScreen) };
