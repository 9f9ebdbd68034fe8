import type { ScreenMap } from '@/types/navigation';

import { TransactionDetailScreen } from './TransactionDetailScreen';
import { TransactionsScreen } from './TransactionsScreen';

export const transactionScreens: ScreenMap = {
  Transactions: TransactionsScreen,
  TransactionDetail: TransactionDetailScreen,
};
