import type { IconName } from '@/types/icon';
import type { RouteName } from '@/types/navigation';
import type { Role } from '@/types/session';

export interface Tab {
  name: RouteName;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isRaised?: boolean;
  /** The tab's relative width, 1 by default. The tabs on each side of a raised one sum equally. */
  flex?: number;
}

const FINDER_TAB: Tab = {
  name: 'Finder',
  label: 'Finder',
  icon: 'map-outline',
  selectedIcon: 'map',
};
const ACCOUNT_TAB: Tab = {
  name: 'Account',
  label: 'Account',
  icon: 'person-outline',
  selectedIcon: 'person',
};

/** A role opens on its first tab. Any screen that is not one of its tabs opens on the stack. */
export const TABS: Record<Role, Tab[]> = {
  manager: [
    {
      name: 'Dashboard',
      label: 'Dashboard',
      icon: 'grid-outline',
      selectedIcon: 'grid',
      flex: 1.04,
    },
    { name: 'Cards', label: 'Cards', icon: 'card-outline', selectedIcon: 'card', flex: 0.96 },
    { ...FINDER_TAB, icon: 'search', selectedIcon: 'search', isRaised: true, flex: 0.72 },
    {
      name: 'Transactions',
      label: 'Transactions',
      icon: 'receipt-outline',
      selectedIcon: 'receipt',
      flex: 1.14,
    },
    { ...ACCOUNT_TAB, flex: 0.86 },
  ],
  driver: [
    FINDER_TAB,
    { name: 'MyCard', label: 'My card', icon: 'card-outline', selectedIcon: 'card' },
    {
      name: 'Inbox',
      label: 'Alerts',
      icon: 'notifications-outline',
      selectedIcon: 'notifications',
    },
    ACCOUNT_TAB,
  ],
};
