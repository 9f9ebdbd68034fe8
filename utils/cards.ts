import { type Fuel, FUEL_LABELS, FUELS } from '@/constants/fuels';
import type { CardSummary, LimitPreview } from '@/types/cards';

import { formatMoney } from './money';
import { formatCount } from './text';

/** A card has no digits until the issuer accepts its order. */
export function formatCardName(last4: string | null): string {
  return last4 === null ? 'New card' : `•••• ${last4}`;
}

/** For screen readers, which would read each bullet of `formatCardName`. */
export function describeCardName(last4: string | null): string {
  return last4 === null ? 'New card' : `Card ending in ${last4}`;
}

export function formatDriverName(driver: { name: string } | null): string {
  return driver?.name ?? 'Unassigned';
}

export function formatFuels(fuels: readonly Fuel[]): string {
  if (fuels.length === FUELS.length) return 'All fuels';
  return fuels.map((fuel) => FUEL_LABELS[fuel]).join(', ') || 'None';
}

/** A card that is neither replaced nor cancelled. */
export function isCurrentCard({ status }: Pick<CardSummary, 'status'>): boolean {
  return status !== 'replaced' && status !== 'cancelled';
}

export function canPurchase({ state }: Pick<CardSummary, 'state'>): boolean {
  return state === 'active' || state === 'replaced_enabled';
}

export function describeLimitPreview(preview: LimitPreview): string {
  const { purchaseCount, cutShortCount, cutShortAmount, disallowedFuelCount } = preview;
  const period = `in the last ${preview.dayCount} days`;
  if (purchaseCount === 0) return `This card has no purchases ${period} to compare with.`;
  if (cutShortCount === 0 && disallowedFuelCount === 0) {
    return `These limits would have covered every purchase ${period}.`;
  }
  const sentences = [
    cutShortCount > 0 &&
      `These limits would have cut short ${formatCount(cutShortCount, 'purchase')} ${period}, by ${formatMoney(cutShortAmount)} in all.`,
    disallowedFuelCount > 0 &&
      `${formatCount(disallowedFuelCount, 'purchase')} ${period} used a fuel that isn't selected.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function formatCardTitle(card: Pick<CardSummary, 'last4' | 'driver'>): string {
  return `${formatCardName(card.last4)} · ${formatDriverName(card.driver)}`;
}
