import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { RADIUS, SPACING, WRAPPING_ROW } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Detour } from '@/types/finder';
import { formatMoney } from '@/utils/money';
import { describeDetour, describeSaving } from '@/utils/stations';

interface TotalCostRowProps {
  totalCost: string;
  saving: string | null;
  detour: Detour;
}

export function TotalCostRow({ totalCost, saving, detour }: TotalCostRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && WRAPPING_ROW.row]}>
      <View style={[styles.text, isLargeText && styles.fullWidth]}>
        <Text variant="label" color={Number(saving) > 0 ? 'success' : 'text'}>
          {describeSaving(saving)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeDetour(detour)}
        </Text>
      </View>
      <View>
        <Text variant="rowTitle" align="right" isTabular>
          {formatMoney(totalCost)}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          total
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.muted,
  },
  text: { flex: 1, gap: 1 },
  fullWidth: { minWidth: '100%' },
}));
