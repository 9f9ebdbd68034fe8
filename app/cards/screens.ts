import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { CardDetailScreen } from './CardDetailScreen';
import { CardLimitsScreen } from './CardLimitsScreen';
import { CardsScreen } from './CardsScreen';
import { LimitOverridesScreen } from './LimitOverridesScreen';
import { MyCardScreen } from './MyCardScreen';
import { OrderCardScreen } from './OrderCardScreen';
import { ReplaceCardScreen } from './ReplaceCardScreen';

export const cardScreens: ScreenMap = {
  Cards: requireManager(CardsScreen),
  CardDetail: requireManager(CardDetailScreen),
  CardLimits: requireManager(CardLimitsScreen),
  OrderCard: requireManager(OrderCardScreen),
  ReplaceCard: requireManager(ReplaceCardScreen),
  LimitOverrides: requireManager(LimitOverridesScreen),
  MyCard: MyCardScreen,
};
