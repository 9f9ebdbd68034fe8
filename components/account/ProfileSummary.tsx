import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface ProfileSummaryProps extends PropsWithChildren {
  name: string;
  email: string;
}

/** `children` are the badges under the email address. */
export function ProfileSummary({ name, email, children }: ProfileSummaryProps): ReactNode {
  return (
    <Card style={styles.card}>
      {!useIsLargeText() && <Avatar name={name} size={60} />}
      <View accessible style={styles.text}>
        <Text variant="heading">{name}</Text>
        <Text color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <View style={styles.badges}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
});
