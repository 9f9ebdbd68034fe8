import type { ReactNode } from 'react';

import { Skeleton, SkeletonList } from '@/components/ui';
import { RADIUS } from '@/constants/theme';

export function SavingsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={194} radius={RADIUS.xl} />
      <Skeleton height={260} radius={RADIUS.lg} />
      <SkeletonList rowCount={2} />
    </>
  );
}
