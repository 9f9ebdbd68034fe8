import type { Schema } from './schema';

export type Invoice = Schema<'InvoiceSummary'>;
export type InvoiceDetail = Schema<'InvoiceDetail'>;
export type InvoiceLine = Schema<'InvoiceLine'>;
export type InvoiceState = 'unpaid' | 'paid';
export type BillingSummary = Schema<'BillingSummary'>;
export type Payment = Schema<'PaymentItem'>;
export type PaymentMethod = Schema<'PaymentMethodItem'>;

/** What the user is asked to confirm. */
export interface PaymentOrder {
  amount: string;
  method: PaymentMethod;
}
