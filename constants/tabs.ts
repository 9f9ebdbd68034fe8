import type { IconName } from '@/types/icon';
import type { RouteName } from '@/types/navigation';
import type { Role } from '@/types/session';

export interface Tab {
  name: RouteName;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isRaised?: boolean;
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
    { name: 'Dashboard', label: 'Dashboard', icon: 'grid-outline', selectedIcon: 'grid' },
    { name: 'Cards', label: 'Cards', icon: 'card-outline', selectedIcon: 'card' },
    { ...FINDER_TAB, icon: 'search', selectedIcon: 'search', isRaised: true },
    { name: 'Transactions', label: 'Activity', icon: 'receipt-outline', selectedIcon: 'receipt' },
    ACCOUNT_TAB,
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
