import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { AddPaymentMethodScreen } from './AddPaymentMethodScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { PayInvoiceScreen } from './PayInvoiceScreen';
import { PaymentMethodsScreen } from './PaymentMethodsScreen';

export const invoiceScreens: ScreenMap = {
  Invoices: requireManager(InvoicesScreen),
  InvoiceDetail: requireManager(InvoiceDetailScreen),
  PayInvoice: requireManager(PayInvoiceScreen),
  PaymentMethods: requireManager(PaymentMethodsScreen),
  AddPaymentMethod: requireManager(AddPaymentMethodScreen),
};
