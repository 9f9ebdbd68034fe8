import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { usePosition } from '@/hooks/finder/usePosition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAccuracy, isAccuracyPoor } from '@/utils/accuracy';

/** Warns of a position that is too inaccurate to search from; otherwise renders nothing. */
export function PositionBanner(): ReactNode {
  const { navigate } = useAppNavigation();
  const { fix, isApproximate, openSettings } = usePosition();
  if (!fix || !isAccuracyPoor(fix)) return null;
  const near = { lat: fix.lat, lng: fix.lng };
  return (
    <Banner
      tone="warning"
      title={isApproximate ? 'Precise location is off' : 'Low location accuracy'}
      message={`It could be off by ${formatAccuracy(fix)}.`}
      actionLabel={isApproximate ? 'Settings' : 'Set start'}
      onAction={
        isApproximate
          ? openSettings
          : () => navigate('DestinationSearch', { target: 'origin', near })
      }
    />
  );
}
