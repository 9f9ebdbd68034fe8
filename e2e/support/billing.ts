import type { APIRequestContext, Page } from '@playwright/test';

import type { TestFleet } from './accounts';
import { pressButton } from './actions';
import { test as baseTest } from './fixtures';
import type { Gateway } from './gateway';

export const PAYMENTS_PATH = /^\/invoices\/[^/]+\/payments$/;

interface Charge {
  paymentId: string;
  customerId: string;
  amount: string;
}

interface InvoiceOptions {
  amount?: string;
  dueInDays?: number;
}

interface TestInvoice {
  id: string;
  number: string;
}

export async function createInvoice(
  devApi: APIRequestContext,
  fleet: TestFleet,
  options: InvoiceOptions = {},
): Promise<TestInvoice> {
  return (await devApi.post('/dev/invoices', { data: { fleetId: fleet.id, ...options } })).json();
}

/** Controls the fake processor, and reads the charges of one fleet. */
class Processor {
  constructor(
    private readonly gateway: Gateway,
    private readonly fleetId: string,
  ) {}

  async setNextBehavior(behavior: 'settle_late' | 'time_out'): Promise<void> {
    await this.gateway.request.post('/processor/next-behavior', { form: { behavior } });
  }

  async listCharges(): Promise<Charge[]> {
    const charges: Charge[] = await (await this.gateway.request.get('/processor/charges')).json();
    return charges.filter((charge) => charge.customerId === this.fleetId);
  }

  async reportLatestCharge(status: 'settled' | 'returned'): Promise<void> {
    const paymentId = (await this.listCharges()).at(-1)?.paymentId;
    await this.gateway.request.post(`/processor/charges/${paymentId}/${status}`);
  }
}

interface BillingFixtures {
  fleet: TestFleet;
  /** An open invoice of $500 in `fleet`, which also gets a bank account. */
  invoice: TestInvoice;
  processor: Processor;
}

export const test = baseTest.extend<BillingFixtures>({
  fleet: async ({ createFleet }, provide) => provide(await createFleet()),
  invoice: async ({ devApi, fleet }, provide) => {
    await devApi.post('/dev/payment-methods', { data: { fleetId: fleet.id } });
    await provide(await createInvoice(devApi, fleet));
  },
  processor: ({ gateway, fleet }, provide) => provide(new Processor(gateway, fleet.id)),
});

export async function enterAmount(page: Page, amount: string): Promise<void> {
  await page.getByRole('radio', { name: 'Another amount' }).click();
  await page.getByLabel('Payment amount').fill(amount);
}

/** Goes from an invoice to the confirmation step. Without `amount`, it pays in full. */
export async function reviewPayment(page: Page, amount?: string): Promise<void> {
  await pressButton(page, 'Pay invoice');
  if (amount) await enterAmount(page, amount);
  await pressButton(page, 'Review payment');
}

export async function payInvoice(page: Page, amount?: string): Promise<void> {
  await reviewPayment(page, amount);
  await pressButton(page, /^Pay \$/);
}

export async function fillBankAccount(
  page: Page,
  routingNumber: string,
  accountNumber: string,
): Promise<void> {
  await page.getByLabel('Routing number').fill(routingNumber);
  await page.getByLabel('Account number', { exact: true }).fill(accountNumber);
  await page.getByLabel('Account number again').fill(accountNumber);
}
