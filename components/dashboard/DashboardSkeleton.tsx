import type { ReactNode } from 'react';

import { Skeleton, SkeletonList } from '@/components/ui';
import { RADIUS } from '@/constants/theme';

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={184} radius={RADIUS.xl} />
      <SkeletonList rowCount={4} />
    </>
  );
}
