import { buildInvoice } from '@/testing/billing';

import { describeDueDate, describePeriod } from './invoices';

it.each([
  ['monthly', '2026-03-01', '2026-03-31', 'March 2026'],
  ['monthly', '2026-03-12', '2026-03-31', 'Mar 12 – Mar 31, 2026'],
  ['on_demand', '2026-03-01', '2026-03-12', 'Mar 1 – Mar 12, 2026'],
  ['on_demand', '2026-03-12', '2026-03-12', 'Mar 12, 2026'],
] as const)('describes a %s period from %s to %s', (kind, periodStart, periodEnd, expected) => {
  expect(describePeriod(buildInvoice({ kind, periodStart, periodEnd }))).toBe(expected);
});

it.each([
  ['open', 5, 'Due Mar 31'],
  ['partial', 0, 'Due today, Mar 31'],
  ['overdue', -1, 'Due Mar 31 · 1\u00A0day\u00A0late'],
  ['paid', -9, 'Paid in full'],
] as const)('describes the due date with status=%s', (status, daysUntilDue, expected) => {
  expect(describeDueDate(buildInvoice({ status, daysUntilDue }))).toBe(expected);
});
