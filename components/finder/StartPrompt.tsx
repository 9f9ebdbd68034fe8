import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { MAP_COLORS } from '@/constants/map';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePosition } from '@/hooks/finder/usePosition';
import type { PositionStatus } from '@/hooks/location/useDevicePosition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { createThemedStyles } from '@/hooks/useTheme';

import { StartIllustration } from './StartIllustration';

function describeStatus(status: PositionStatus): { cause: string; actionLabel: string } {
  switch (status) {
    case 'denied':
      return { cause: 'Location access is off.', actionLabel: 'Allow location' };
    case 'blocked':
      return { cause: 'Location access is off.', actionLabel: 'Open Settings' };
    case 'servicesOff':
      return { cause: 'Location is turned off on this phone.', actionLabel: 'Try again' };
    default:
      return { cause: "We couldn't find your position.", actionLabel: 'Try again' };
  }
}

/** Shown in place of the map when there is no origin. */
export function StartPrompt(): ReactNode {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { status, retry, openSettings } = usePosition();
  const { cause, actionLabel } = describeStatus(status);
  const paddingBottom = useBottomClearance() + SPACING.lg;
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.illustration}>
        <StartIllustration />
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <Text role="heading" variant="title" align="center">
          Where are you starting?
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {cause} Enter a start address to find the cheapest fuel nearby.
        </Text>
        <Button
          label="Enter a start address"
          icon="search"
          needsNetwork
          onPress={() => navigate('DestinationSearch', { target: 'origin' })}
        />
        <Button
          label={actionLabel}
          icon="navigate-outline"
          variant="secondary"
          onPress={status === 'blocked' ? openSettings : retry}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: MAP_COLORS.land },
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 180, marginBottom: -RADIUS.xxl },
  panel: {
    gap: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
    backgroundColor: colors.background,
  },
  message: { marginBottom: SPACING.md },
}));
