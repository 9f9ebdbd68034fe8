import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { RouteDestination } from '@/types/route';

interface ArrivalPanelProps {
  destination: RouteDestination;
  onDone: () => void;
}

export function ArrivalPanel({ destination, onDone }: ArrivalPanelProps): ReactNode {
  return (
    <>
      <View accessible role="alert" style={styles.row}>
        <IconTile icon="checkmark-circle" tone="success" size={56} />
        <View style={styles.text}>
          <Text variant="title">You’ve arrived</Text>
          <Text variant="rowTitle" numberOfLines={2}>
            {destination.name}
          </Text>
          {!!destination.address && (
            <Text color="textSecondary" numberOfLines={2}>
              {destination.address}
            </Text>
          )}
        </View>
      </View>
      <Button label="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
