import type { ReactNode } from 'react';

import { PreferenceCard } from '@/components/notifications/PreferenceCard';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { QueryView, Screen, Text } from '@/components/ui';
import { usePreferences } from '@/hooks/notifications/usePreferences';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function NotificationSettingsScreen(): ReactNode {
  const query = usePreferences();
  const { email } = useCurrentUser();
  return (
    <Screen title="Notification settings" onRefresh={query.refetch}>
      <PushPermissionBanner />
      <QueryView query={query}>
        {({ items }) => (
          <>
            {items.map((preference) => (
              <PreferenceCard key={preference.event} preference={preference} />
            ))}
            <Text variant="caption" color="textSecondary" align="center">
              Emails go to {email}. Everything also appears in Alerts.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
