import { type ReactNode, useState } from 'react';

import { AccountMenu } from '@/components/account/AccountMenu';
import { ProfileSummary } from '@/components/account/ProfileSummary';
import { Badge, Button, ConfirmDialog, Screen, Text } from '@/components/ui';
import { config } from '@/config';
import { ROLE_LABELS } from '@/constants/roles';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { signOut } from '@/stores/sessionStore';

export function AccountScreen(): ReactNode {
  const { name, email, role, fleet } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title="Account" subtitle={fleet?.name}>
      <ProfileSummary name={name} email={email}>
        <Badge label={ROLE_LABELS[role]} tone="accent" />
      </ProfileSummary>
      <AccountMenu />
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      <Text variant="caption" color="textHint" align="center">
        Netgallon {config.appVersion}
      </Text>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out?"
        message="Data saved on this phone for offline use will be erased."
        confirmLabel="Yes, sign out"
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
