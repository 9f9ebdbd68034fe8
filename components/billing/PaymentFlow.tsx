import type { ReactNode } from 'react';

import { DiscardGuard, EmptyState, Screen, SkeletonList } from '@/components/ui';
import { usePayment } from '@/hooks/billing/usePayment';
import { usePaymentForm } from '@/hooks/billing/usePaymentForm';
import { usePaymentMethodsQuery } from '@/hooks/billing/usePaymentMethods';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { InvoiceDetail } from '@/types/billing';
import { toCents } from '@/utils/money';

import { PaymentConfirmation } from './PaymentConfirmation';
import { PaymentEntry } from './PaymentEntry';
import { PaymentOutcome } from './PaymentOutcome';

function NothingToPay({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { goBack } = useAppNavigation();
  const state = invoice.status === 'paid' ? 'paid in full' : 'covered by a pending payment';
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Nothing left to pay"
      message={`${invoice.number} is ${state}.`}
      actionLabel="Done"
      onAction={goBack}
    />
  );
}

/** Chooses the step to show: entry, confirmation or outcome. */
export function PaymentFlow({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const methodsQuery = usePaymentMethodsQuery();
  const paymentForm = usePaymentForm(invoice, methodsQuery.data ?? []);
  const attempt = usePayment(invoice);
  const { form, order, editOrder } = paymentForm;

  if (attempt.payment) {
    const restartPayment = (): void => {
      editOrder();
      attempt.restart();
    };
    return (
      <PaymentOutcome invoice={invoice} payment={attempt.payment} onRestart={restartPayment} />
    );
  }
  const wasSent = attempt.isSending || attempt.isOutcomeUnknown;
  const discardGuard = <DiscardGuard hasChanges={form.formState.isDirty && !wasSent} />;
  if (order) {
    const changeOrder = (): void => {
      attempt.clearRefusal();
      editOrder();
    };
    return (
      <>
        <PaymentConfirmation
          invoice={invoice}
          order={order}
          attempt={attempt}
          onEdit={changeOrder}
        />
        {discardGuard}
      </>
    );
  }
  if (!attempt.isReady || toCents(invoice.amountPayable) === 0) {
    return (
      <Screen title="Pay invoice">
        {attempt.isReady ? <NothingToPay invoice={invoice} /> : <SkeletonList />}
      </Screen>
    );
  }
  return (
    <>
      <PaymentEntry invoice={invoice} methodsQuery={methodsQuery} paymentForm={paymentForm} />
      {discardGuard}
    </>
  );
}
