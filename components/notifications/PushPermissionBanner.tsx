import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';

/** Says why this phone gets no pushes, and offers the fix. Renders nothing when it gets them. */
export function PushPermissionBanner(): ReactNode {
  const { permission, hasRegistrationFailed, enablePush, retryRegistration } = usePushPermission();
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications"
        title="Get alerts on this phone"
        message="Know right away when a card is declined."
        actionLabel="Turn on"
        onAction={enablePush}
      />
    );
  }
  if (permission === 'blocked') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Push is turned off"
        message="Allow Netgallon's notifications in your phone's settings."
        actionLabel="Settings"
        onAction={enablePush}
      />
    );
  }
  return (
    hasRegistrationFailed && (
      <Banner
        tone="warning"
        message="We couldn't set up push alerts on this phone."
        actionLabel="Retry"
        onAction={retryRegistration}
      />
    )
  );
}
