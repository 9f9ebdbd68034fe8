import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InboxBell } from '@/components/notifications/InboxBell';
import { Avatar, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function DashboardHeader(): ReactNode {
  const { name, fleet } = useCurrentUser();
  return (
    <View style={styles.header}>
      <Avatar name={name} size={48} />
      <View style={styles.titles}>
        <Text color="textSecondary" numberOfLines={1}>
          Hello, {name.split(' ')[0]}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {fleet?.name}
        </Text>
      </View>
      <InboxBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  titles: { flex: 1 },
});
