import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui';
import type { Tone } from '@/constants/colors';

const WARNING_FRACTION = 0.8;

interface UsageBarProps {
  spent: string;
  limit: string;
  height: number;
}

function getUsageTone(fraction: number): Tone {
  if (fraction >= 1) return 'danger';
  return fraction >= WARNING_FRACTION ? 'warning' : 'accent';
}

/** Hidden from screen readers, because the caller states the same amounts as text. */
export function UsageBar({ spent, limit, height }: UsageBarProps): ReactNode {
  // A limit of zero allows no spending, so it shows as used up.
  const fraction = Number(limit) === 0 ? 1 : Number(spent) / Number(limit);
  return (
    <View aria-hidden>
      <ProgressBar
        label="Limit used"
        fraction={fraction}
        tone={getUsageTone(fraction)}
        height={height}
      />
    </View>
  );
}
