import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { Guidance } from '@/hooks/directions/useGuidance';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/apiError';
import { formatAccuracy, isAccuracyPoor } from '@/utils/accuracy';

/** The most urgent problem during live guidance, if there is one. */
export function GuidanceNotice({ guidance }: { guidance: Guidance }): ReactNode {
  const isOnline = useIsOnline();
  const { position, error } = guidance;
  if (!position.fix) {
    return (
      <Banner
        tone="danger"
        title="Location is off"
        message="Steps won't advance until it is back on."
        actionLabel="Settings"
        onAction={position.openSettings}
      />
    );
  }
  if (isAccuracyPoor(position.fix)) {
    return (
      <Banner
        tone="warning"
        title={position.isApproximate ? 'Precise location is off' : 'Weak location signal'}
        message={`Accurate to ${formatAccuracy(position.fix)}. Steps are paused.`}
        actionLabel={position.isApproximate ? 'Settings' : undefined}
        onAction={position.openSettings}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner tone="neutral" icon="cloud-offline" message="Offline · Following the saved route" />
    );
  }
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      title="Couldn't recalculate"
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={guidance.retry}
    />
  );
}
