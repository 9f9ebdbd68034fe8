import type { ReactNode } from 'react';

import { OrderEditor } from '@/components/cards/OrderEditor';
import { QueryScreen } from '@/components/ui';
import { useOrderOptions } from '@/hooks/cards/useCardQueries';
import type { ScreenProps } from '@/types/navigation';

const TITLE = 'Order card';

export function OrderCardScreen({ route }: ScreenProps<'OrderCard'>): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useOrderOptions()}>
      {(options) => (
        <OrderEditor title={TITLE} options={options} initialDriverId={route.params?.driverId} />
      )}
    </QueryScreen>
  );
}
