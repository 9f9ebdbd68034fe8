import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { FleetUser } from '@/services/usersApi';

import { UserBadges } from './UserBadges';

export function UserRow({ user }: { user: FleetUser }): ReactNode {
  const { navigate } = useAppNavigation();
  const isCurrentUser = useCurrentUser().id === user.id;
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={isCurrentUser ? `${user.name} (you)` : user.name}
      titleLineCount={3}
      leading={
        !isLargeText && <Avatar name={user.name} tone={user.active ? 'accent' : 'neutral'} />
      }
      onPress={() => navigate('EditUser', { userId: user.id })}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {user.email}
      </Text>
      <View style={styles.badges}>
        <UserBadges user={user} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
