import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { buildAccountKey } from '@/services/accountStorage';

import { usePushPermission } from './usePushPermission';

const ANSWER_QUERY_KEY = ['push', 'offer-answered'];

interface PushOfferState {
  isOffered: boolean;
  accept: () => void;
  dismiss: () => void;
}

/** Offers push until the user answers, here or in the system's dialog. */
export function usePushOffer(): PushOfferState {
  const queryClient = useQueryClient();
  const storageKey = buildAccountKey(useCurrentUser().id, 'push-offer-answered');
  const { permission, enablePush } = usePushPermission();
  const { data: isAnswered } = useQuery({
    queryKey: ANSWER_QUERY_KEY,
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) !== null,
    networkMode: 'always',
  });

  function dismiss(): void {
    queryClient.setQueryData(ANSWER_QUERY_KEY, true);
    void AsyncStorage.setItem(storageKey, 'true');
  }

  function accept(): void {
    dismiss();
    void enablePush();
  }

  return { isOffered: permission === 'undetermined' && isAnswered === false, accept, dismiss };
}
