import type { CardHistoryEntry, CardState, LimitOverride } from '@/types/cards';
import type { IconName } from '@/types/icon';
import type { Schema } from '@/types/schema';

import type { Tone } from './colors';
import { GRADIENTS } from './theme';

interface Appearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const INACTIVE_GRADIENT = ['#5B6472', '#374151'] as const;

export const CARD_CHIP_GRADIENT = ['#F5E3A8', '#C9A54B'] as const;
export const CARD_CHIP_LINE_COLOR = 'rgba(92, 68, 12, 0.45)';
export const CARD_ARTWORK_COLOR = 'rgba(15, 23, 42, 0.16)';

export const CARD_STATES: Record<CardState, Appearance & { gradient: readonly [string, string] }> =
  {
    awaiting_delivery: {
      label: 'Ordered',
      tone: 'accent',
      icon: 'cube',
      gradient: GRADIENTS.slate,
    },
    awaiting_activation: {
      label: 'Ready to activate',
      tone: 'warning',
      icon: 'mail-open',
      gradient: GRADIENTS.slate,
    },
    active: {
      label: 'Active',
      tone: 'success',
      icon: 'checkmark-circle',
      gradient: GRADIENTS.blue,
    },
    disabled: {
      label: 'Disabled',
      tone: 'danger',
      icon: 'lock-closed',
      gradient: INACTIVE_GRADIENT,
    },
    replaced_enabled: {
      label: 'Replaced · Still works',
      tone: 'warning',
      icon: 'swap-horizontal',
      gradient: GRADIENTS.blue,
    },
    replaced_disabled: {
      label: 'Replaced · Disabled',
      tone: 'neutral',
      icon: 'swap-horizontal',
      gradient: INACTIVE_GRADIENT,
    },
    cancelled: {
      label: 'Cancelled',
      tone: 'neutral',
      icon: 'close-circle',
      gradient: INACTIVE_GRADIENT,
    },
  };

export const CARD_FILTERS = [
  { label: 'All', statuses: [] },
  { label: 'Active', statuses: ['active'] },
  { label: 'Disabled', statuses: ['disabled'] },
  { label: 'Ordered', statuses: ['ordered'] },
  { label: 'Closed', statuses: ['replaced', 'cancelled'] },
] as const satisfies { label: string; statuses: Schema<'CardStatus'>[] }[];

export const CARD_EVENTS: Record<CardHistoryEntry['kind'], Appearance> = {
  ordered: { label: 'Ordered', tone: 'accent', icon: 'add' },
  shipped: { label: 'Shipped', tone: 'accent', icon: 'cube' },
  delivered: { label: 'Delivered', tone: 'accent', icon: 'mail-open' },
  activated: { label: 'Activated', tone: 'success', icon: 'flash' },
  disabled: { label: 'Turned off', tone: 'danger', icon: 'lock-closed' },
  enabled: { label: 'Turned on', tone: 'success', icon: 'lock-open' },
  replaced: { label: 'Replacement ordered', tone: 'warning', icon: 'swap-horizontal' },
  reinstated: { label: 'Back in use', tone: 'success', icon: 'arrow-undo' },
  cancelled: { label: 'Order cancelled', tone: 'neutral', icon: 'close' },
  limits_changed: { label: 'Limits changed', tone: 'neutral', icon: 'options' },
  driver_changed: { label: 'Driver changed', tone: 'neutral', icon: 'person' },
  override_requested: { label: 'Extra requested', tone: 'warning', icon: 'hand-left' },
  override_approved: { label: 'Extra approved', tone: 'success', icon: 'checkmark' },
  override_refused: { label: 'Extra refused', tone: 'danger', icon: 'close' },
  override_used: { label: 'Extra used', tone: 'neutral', icon: 'water' },
  override_released: { label: 'Extra given back', tone: 'neutral', icon: 'arrow-undo' },
};

export const OVERRIDE_STATUSES: Record<LimitOverride['status'], Appearance> = {
  requested: { label: 'Waiting', tone: 'warning', icon: 'time' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark-circle' },
  refused: { label: 'Refused', tone: 'danger', icon: 'close-circle' },
  used: { label: 'Used', tone: 'neutral', icon: 'water' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'time' },
};

export const REPLACEMENT_REASON_OPTIONS = [
  { value: 'lost', label: 'Lost' },
  { value: 'stolen', label: 'Stolen' },
  { value: 'damaged', label: 'Damaged' },
] as const;
export const REPLACEMENT_REASONS = REPLACEMENT_REASON_OPTIONS.map(({ value }) => value);

/** The driver choice that orders a spare card. */
export const NO_DRIVER = 'none';
