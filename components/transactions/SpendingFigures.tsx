import type { ReactNode } from 'react';

import { FigureRow } from '@/components/figures/FigureRow';
import type { Schema } from '@/types/schema';
import { formatMoney, toCents } from '@/utils/money';
import { formatRoundedGallons } from '@/utils/transactions';

export function SpendingFigures({ totals }: { totals: Schema<'SpendingTotals'> }): ReactNode {
  return (
    <FigureRow
      figures={[
        { label: 'Purchases', value: totals.purchaseCount.toLocaleString('en-US') },
        { label: 'Gallons', value: formatRoundedGallons(totals.gallons) },
        {
          label: 'Discounts',
          value: formatMoney(totals.discountTotal),
          color: toCents(totals.discountTotal) > 0 ? 'success' : 'text',
        },
      ]}
    />
  );
}
