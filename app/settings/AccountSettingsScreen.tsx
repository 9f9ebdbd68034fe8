import type { ReactNode } from 'react';

import { SettingsEditor } from '@/components/settings/SettingsEditor';
import { QueryScreen, StaleDataBanner } from '@/components/ui';
import { useFleetSettings } from '@/hooks/settings/useFleetSettings';

const TITLE = 'Account settings';

export function AccountSettingsScreen(): ReactNode {
  const query = useFleetSettings();
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => (
        <SettingsEditor title={TITLE} settings={settings}>
          <StaleDataBanner query={query} />
        </SettingsEditor>
      )}
    </QueryScreen>
  );
}
