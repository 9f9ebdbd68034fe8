import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchUser,
  type FleetUser,
  listAssignableCards,
  listUsers,
  resendInvite,
} from '@/services/usersApi';
import type { CardSummary } from '@/types/cards';
import type { Schema } from '@/types/schema';

export function useUserList(search: string): PagedQuery<Schema<'FleetUserPage'>> {
  return usePagedQuery({
    queryKey: ['users', 'list', search],
    fetchPage: (cursor, signal) => listUsers({ search, cursor }, signal),
  });
}

export function useUser(userId: string): UseQueryResult<FleetUser> {
  return useQuery({
    queryKey: ['users', 'detail', userId],
    queryFn: ({ signal }) => fetchUser(userId, signal),
    staleTime: 0,
  });
}

export function useAssignableCards(): UseQueryResult<CardSummary[]> {
  return useQuery({
    queryKey: ['cards', 'assignable'],
    queryFn: ({ signal }) => listAssignableCards(signal),
  });
}

export function useInviteResend(user: FleetUser): ApiMutation<void, void> {
  return useApiMutation({
    send: () => resendInvite(user.id),
    successMessage: `Invite sent to ${user.email}`,
  });
}
