import type { ReactNode } from 'react';

import { PaymentMethodCard } from '@/components/billing/PaymentMethodCard';
import { Button, EmptyState, QueryView, Screen } from '@/components/ui';
import { usePaymentMethodsQuery } from '@/hooks/billing/usePaymentMethods';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PaymentMethodsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const query = usePaymentMethodsQuery();
  return (
    <Screen
      title="Payment methods"
      onRefresh={query.refetch}
      footer={
        <Button
          label="Add bank account"
          icon="add"
          needsNetwork
          onPress={() => navigate('AddPaymentMethod')}
        />
      }
    >
      <QueryView query={query}>
        {(methods) =>
          methods.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title="No bank accounts"
              message="Add the checking or savings account that you'll pay invoices from."
            />
          ) : (
            methods.map((method) => <PaymentMethodCard key={method.id} method={method} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
