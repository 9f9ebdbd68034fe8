import type {
  CardAction,
  CardDetail,
  CardLimits,
  CardOrderOptions,
  CardSummary,
  DriverCard,
  LimitPreview,
} from '@/types/cards';
import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export function fetchCards(
  query: { q: string; status: string; cursor?: string },
  signal: AbortSignal,
): Promise<Schema<'CardPage'>> {
  return sendRequest('get', '/cards', { query, signal });
}

export function fetchCard(cardId: string, signal: AbortSignal): Promise<CardDetail> {
  return sendRequest('get', '/cards/{card_id}', { path: { card_id: cardId }, signal });
}

export function fetchOwnCard(signal: AbortSignal): Promise<DriverCard> {
  return sendRequest('get', '/me/card', { signal });
}

export function fetchCardHistory(
  cardId: string,
  query: { limit: number; cursor?: string },
  signal: AbortSignal,
): Promise<Schema<'CardHistoryPage'>> {
  const path = { card_id: cardId };
  return sendRequest('get', '/cards/{card_id}/history', { path, query, signal });
}

export function fetchOrderOptions(signal: AbortSignal): Promise<CardOrderOptions> {
  return sendRequest('get', '/cards/order-options', { signal });
}

export function fetchLimitPreview(
  cardId: string,
  limits: CardLimits,
  signal: AbortSignal,
): Promise<LimitPreview> {
  return sendRequest('get', '/cards/{card_id}/limit-preview', {
    path: { card_id: cardId },
    query: { ...limits, allowedFuels: limits.allowedFuels.join() },
    signal,
  });
}

export function applyCardAction(cardId: string, action: CardAction): Promise<CardSummary> {
  return sendRequest('post', `/cards/{card_id}/${action}`, { path: { card_id: cardId } });
}

export function updateCardLimits(
  cardId: string,
  body: Schema<'CardLimitsUpdate'>,
): Promise<CardDetail> {
  return sendRequest('put', '/cards/{card_id}/limits', { path: { card_id: cardId }, body });
}

export function orderCard(
  body: Schema<'NewCardRequest'>,
  idempotencyKey: string,
): Promise<CardDetail> {
  return sendRequest('post', '/cards', { body, idempotencyKey });
}

export function replaceCard(
  cardId: string,
  body: Schema<'ReplacementRequest'>,
  idempotencyKey: string,
): Promise<CardDetail> {
  const path = { card_id: cardId };
  return sendRequest('post', '/cards/{card_id}/replace', { path, body, idempotencyKey });
}
