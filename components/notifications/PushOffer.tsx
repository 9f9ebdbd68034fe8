import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { usePushOffer } from '@/hooks/notifications/usePushOffer';

/** Asks once for push permission, on behalf of users who never open Alerts. */
export function PushOffer(): ReactNode {
  const { isOffered, accept, dismiss } = usePushOffer();
  if (!isOffered) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="notifications" tone="accent" size={40} />
        <View accessible style={styles.text}>
          <Text variant="rowTitle">Get alerts on this phone</Text>
          <Text color="textSecondary">Know right away when a card is declined.</Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="No thanks"
          variant="secondary"
          size="small"
          onPress={dismiss}
          style={styles.button}
        />
        <Button label="Turn on alerts" size="small" onPress={accept} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
