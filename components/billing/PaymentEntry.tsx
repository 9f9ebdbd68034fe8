import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  ListRow,
  MoneyField,
  QueryView,
  SectionHeader,
  SkeletonList,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { PaymentForm } from '@/hooks/billing/usePaymentForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Invoice, PaymentMethod } from '@/types/billing';
import { describeAccount, describeDueDate } from '@/utils/invoices';
import { formatMoney, toCents } from '@/utils/money';

import { ChoiceRow } from './ChoiceRow';
import { PaymentStep } from './PaymentStep';

interface PaymentEntryProps {
  invoice: Invoice;
  methodsQuery: UseQueryResult<PaymentMethod[]>;
  paymentForm: PaymentForm;
}

export function PaymentEntry({ invoice, methodsQuery, paymentForm }: PaymentEntryProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { form, isFullAmount, method, reviewOrder } = paymentForm;
  const amountPayable = formatMoney(invoice.amountPayable);
  return (
    <PaymentStep
      stepIndex={0}
      footer={
        <Button label="Review payment" needsNetwork isDisabled={!method} onPress={reviewOrder} />
      }
    >
      {toCents(invoice.pending) > 0 && (
        <Banner message={`${formatMoney(invoice.pending)} is already pending on this invoice.`} />
      )}
      <SectionHeader title={`Amount for ${invoice.number}`} />
      <View role="radiogroup" aria-label="Amount to pay" style={styles.options}>
        <ChoiceRow
          title={`${amountPayable} in full`}
          subtitle={describeDueDate(invoice)}
          icon="checkmark-done"
          isSelected={isFullAmount}
          onSelect={() => form.setValue('isFullAmount', true)}
        />
        <ChoiceRow
          title="Another amount"
          subtitle="Pay part of it now"
          icon="pie-chart-outline"
          isSelected={!isFullAmount}
          onSelect={() => form.setValue('isFullAmount', false)}
        />
      </View>
      {!isFullAmount && (
        <MoneyField
          control={form.control}
          name="amount"
          label="Payment amount"
          hint={`Up to ${amountPayable}`}
          autoFocus
          onSubmitEditing={reviewOrder}
        />
      )}
      <SectionHeader title="Pay from" />
      <QueryView query={methodsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {(methods) => (
          <>
            {methods.length > 0 && (
              <View role="radiogroup" aria-label="Pay from" style={styles.options}>
                {methods.map((item) => (
                  <ChoiceRow
                    key={item.id}
                    title={item.bankName}
                    subtitle={describeAccount(item)}
                    icon="business-outline"
                    isSelected={item.id === method?.id}
                    onSelect={() => form.setValue('paymentMethodId', item.id)}
                  />
                ))}
              </View>
            )}
            <ListRow
              title="Add bank account"
              subtitle={methods.length === 0 ? 'You need one to pay this invoice.' : undefined}
              icon="add"
              tone="accent"
              onPress={() => navigate('AddPaymentMethod')}
            />
          </>
        )}
      </QueryView>
    </PaymentStep>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.md } });
