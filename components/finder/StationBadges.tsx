import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import type { Station } from '@/types/finder';
import { describeDetour, describeDiscount, hasDiscount, isPriceOutdated } from '@/utils/stations';

export function StationBadges({ station }: { station: Station }): ReactNode {
  const { price, isOpen, detour, totalCost } = station;
  return (
    <>
      {isOpen === false && <Badge tone="danger" label="Closed" />}
      {price && isPriceOutdated(price) && <Badge tone="warning" label="May be outdated" />}
      {price && (
        <Badge
          label={describeDiscount(price)}
          {...(hasDiscount(price) && { tone: 'accent', icon: 'pricetag' })}
        />
      )}
      {detour && !totalCost && <Badge icon="git-branch-outline" label={describeDetour(detour)} />}
    </>
  );
}
