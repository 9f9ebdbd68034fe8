import type { ReactNode } from 'react';

import { Banner, Button } from '@/components/ui';
import { useMarkReviewed } from '@/hooks/savings/useReviewQueue';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser, useFleetTimeZone } from '@/hooks/useCurrentUser';
import type { Schema } from '@/types/schema';
import { formatDate } from '@/utils/dates';
import { isLimitDecline } from '@/utils/transactions';

const STATUS_MESSAGES: Partial<Record<Schema<'TransactionDetail'>['status'], string>> = {
  pending:
    'The most that the pump may dispense is on hold. The final amount replaces it when the station reports the sale, or the hold ends after 24 hours.',
  reversed: 'The station cancelled this purchase. Nothing was charged.',
  expired: 'The station reported no sale, so the hold ended. Nothing was charged.',
};

/** Explains a decline, a hold or the flags of a purchase. */
export function TransactionNotices({
  transaction,
}: {
  transaction: Schema<'TransactionDetail'>;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const timeZone = useFleetTimeZone();
  const markReviewed = useMarkReviewed();
  const isOwn = useCurrentUser().id === transaction.driver?.id;
  const { declineReason, review, status } = transaction;
  const statusMessage = STATUS_MESSAGES[status];
  return (
    <>
      {statusMessage && <Banner tone="neutral" message={statusMessage} />}
      {declineReason && (
        <Banner tone="danger" title={declineReason} message="Nothing was charged." />
      )}
      {isOwn && isLimitDecline(transaction) && (
        <Button label="See my limits" icon="card-outline" onPress={() => navigate('MyCard')} />
      )}
      {review && (
        <Banner
          tone={review.reviewedAt ? 'neutral' : 'warning'}
          icon="flag"
          title={
            review.reviewedAt && review.reviewedBy
              ? `Reviewed by ${review.reviewedBy.name} on ${formatDate(review.reviewedAt, timeZone)}`
              : 'Needs your review'
          }
          message={review.flags.map((flag) => flag.reason).join('\n')}
        />
      )}
      {transaction.needsReview && (
        <Button
          label="Mark reviewed"
          needsNetwork
          isLoading={markReviewed.isPending}
          onPress={() => markReviewed.submit(transaction.id)}
        />
      )}
    </>
  );
}
