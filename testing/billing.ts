import type { InvoiceDetail, Payment, PaymentMethod } from '@/types/billing';

export function buildInvoice(overrides: Partial<InvoiceDetail> = {}): InvoiceDetail {
  return {
    id: 'invoice-1',
    number: 'INV-10001',
    kind: 'monthly',
    periodStart: '2026-02-01',
    periodEnd: '2026-02-28',
    issuedOn: '2026-03-01',
    dueDate: '2026-03-31',
    daysUntilDue: 12,
    lineCount: 1,
    amount: '500.00',
    paid: '0.00',
    pending: '0.00',
    amountOwed: '500.00',
    amountPayable: '500.00',
    status: 'open',
    payments: [],
    ...overrides,
  };
}

export function buildPaymentMethod(overrides: Partial<PaymentMethod> = {}): PaymentMethod {
  return {
    id: 'method-1',
    bankName: 'Prairie State Bank',
    holderName: 'Test Freight',
    accountType: 'checking',
    last4: '6789',
    isDefault: true,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    invoiceId: 'invoice-1',
    amount: '200.00',
    status: 'settled',
    reason: null,
    processorRef: 'ch_1',
    idempotencyKey: 'earlier-key',
    paymentMethod: buildPaymentMethod(),
    at: '2026-03-19T15:00:00Z',
    ...overrides,
  };
}
