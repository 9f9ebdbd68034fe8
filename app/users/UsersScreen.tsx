import { type ReactNode, useState } from 'react';

import { EmptyState, IconButton, PagedList, Screen, SearchField } from '@/components/ui';
import { UserRow } from '@/components/users/UserRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUserList } from '@/hooks/users/useUserQueries';

const SEARCH_DELAY_MS = 250;

export function UsersScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useUserList(search);
  const isOnlyUser = search === '' && query.data?.items.length === 1;
  const addUser = (): void => navigate('AddUser');
  return (
    <Screen
      title="Users"
      isScrollable={false}
      headerRight={<IconButton icon="add" label="Add user" variant="primary" onPress={addUser} />}
      headerBottom={
        <SearchField label="Search users" value={searchText} onChangeText={setSearchText} />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(user) => user.id}
        renderItem={(user) => <UserRow user={user} />}
        empty={
          <EmptyState
            icon="search-outline"
            title="No matching users"
            message="Check the spelling, or try part of a name or email."
          />
        }
        footer={
          isOnlyUser && (
            <EmptyState
              icon="people-outline"
              title="No users besides you"
              message="Invite your drivers so they can find cheap fuel and see their card."
              actionLabel="Invite someone"
              onAction={addUser}
            />
          )
        }
      />
    </Screen>
  );
}
