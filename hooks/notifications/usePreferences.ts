import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { fetchPreferences, updatePreference } from '@/services/notificationsApi';
import type { Schema } from '@/types/schema';

type PreferenceList = Schema<'EventPreferenceList'>;

const QUERY_KEY = ['notification-preferences'];

export function usePreferences(): UseQueryResult<PreferenceList> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: ({ signal }) => fetchPreferences(signal) });
}

export function useUpdatePreference(): ApiMutation<PreferenceList, Schema<'PreferenceChange'>> {
  const queryClient = useQueryClient();
  return useApiMutation({
    send: updatePreference,
    invalidates: [QUERY_KEY],
    onSuccess: (preferences) => queryClient.setQueryData(QUERY_KEY, preferences),
  });
}
