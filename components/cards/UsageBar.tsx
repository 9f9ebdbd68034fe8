import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui';
import type { Tone } from '@/constants/colors';

const WARNING_FRACTION = 0.8;

interface UsageBarProps {
  label: string;
  spent: string;
  limit: string;
  height?: number;
}

function getUsageTone(fraction: number): Tone {
  if (fraction >= 1) return 'danger';
  return fraction >= WARNING_FRACTION ? 'warning' : 'accent';
}

/** A limit of zero allows no spending, so it shows as used up. */
export function UsageBar({ spent, limit, ...props }: UsageBarProps): ReactNode {
  const fraction = Number(limit) === 0 ? 1 : Number(spent) / Number(limit);
  return <ProgressBar fraction={fraction} tone={getUsageTone(fraction)} {...props} />;
}
