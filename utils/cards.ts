import { type Fuel, FUEL_LABELS, FUELS } from '@/constants/fuels';
import type { CardSummary, LimitPreview } from '@/types/cards';

import { formatMoney } from './money';
import { formatCount } from './text';

const MASK = '••••';

/** A card has no digits until the issuer accepts its order. */
export function formatCardName(last4: string | null): string {
  return last4 === null ? 'New card' : `${MASK} ${last4}`;
}

/** Rewrites a masked number in `text` for screen readers, which would read each bullet. */
export function expandCardMask(text: string): string {
  return text.replace(MASK, 'Card ending in');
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

/** The reasons why the pump would decline an enabled card. */
export function listCardWarnings(card: CardSummary): string[] {
  if (!canPurchase(card)) return [];
  return [
    card.driver?.active === false &&
      `${card.driver.name} is deactivated, so this card is declined at the pump.`,
    card.effectiveFuels.length === 0 &&
      "Your account settings allow none of this card's fuels. Edit its limits to choose one.",
  ].filter((warning) => warning !== false);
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
  return sentences.filter(Boolean).join('\n');
}

export function formatCardTitle(card: Pick<CardSummary, 'last4' | 'driver'>): string {
  return `${formatCardName(card.last4).replace(MASK, 'Card')} · ${formatDriverName(card.driver)}`;
}
