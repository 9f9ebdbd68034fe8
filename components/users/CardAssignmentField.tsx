import type { ReactNode } from 'react';

import { Banner, SelectField } from '@/components/ui';
import { NO_CARD, type UserFormState } from '@/hooks/users/useUserForm';
import { useAssignableCards } from '@/hooks/users/useUserQueries';
import type { FleetUser } from '@/services/usersApi';
import { formatCardName } from '@/utils/cards';

interface CardAssignmentFieldProps {
  control: UserFormState['control'];
  user?: FleetUser;
}

export function CardAssignmentField({ control, user }: CardAssignmentFieldProps): ReactNode {
  const query = useAssignableCards();
  const assignableCards = query.data?.filter(({ id }) => id !== user?.cardId);
  const options = [
    { value: NO_CARD, label: 'No card' },
    ...(user?.cardId ? [{ value: user.cardId, label: formatCardName(user.cardLast4) }] : []),
    ...(assignableCards ?? []).map(({ id, last4, status }) => ({
      value: id,
      label: status === 'active' ? formatCardName(last4) : `${formatCardName(last4)} (${status})`,
    })),
  ];
  return (
    <>
      <SelectField
        control={control}
        name="cardId"
        label="Assigned card"
        options={options}
        hint={
          assignableCards?.length === 0
            ? 'You have no spare cards. Order one from the Cards tab.'
            : 'Only cards that nobody else holds are listed.'
        }
      />
      {query.isError && (
        <Banner
          tone="warning"
          message="Your spare cards didn't load."
          actionLabel="Retry"
          onAction={() => void query.refetch()}
        />
      )}
    </>
  );
}
