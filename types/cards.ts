import type { Schema } from './schema';

export type CardSummary = Schema<'CardSummary'>;
export type CardDetail = Schema<'CardDetail'>;
export type CardState = Schema<'CardState'>;
export type CardOrder = Schema<'CardOrderDetail'>;
export type CardOrderOptions = Schema<'CardOrderOptions'>;
export type CardHistoryEntry = Schema<'CardHistoryEntry'>;
export type CardLimits = Omit<Schema<'CardLimitsUpdate'>, 'version'>;
export type DriverCard = Schema<'DriverCard'>;
export type LimitOverride = Schema<'LimitOverrideDetail'>;
export type LimitOverrideItem = Schema<'LimitOverrideItem'>;
export type LimitPreview = Schema<'LimitPreview'>;

export type CardAction = 'activate' | 'cancel' | 'disable' | 'enable';
export type OverrideDecision = 'approve' | 'refuse';
