import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, DetailRow, IconTile, Skeleton, Text } from '@/components/ui';
import { VehicleChip } from '@/components/vehicle/VehicleChip';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import type { Guidance } from '@/hooks/directions/useGuidance';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { ApiError, getErrorMessage } from '@/services/apiError';
import type { Coordinate } from '@/types/geo';
import type { IconName } from '@/types/icon';
import { formatMeters } from '@/utils/distance';
import { measureDistanceMeters } from '@/utils/geo';

const POSITION_PROBLEMS = {
  denied: {
    title: 'Allow location for directions',
    message: 'Or go back and type a start address to preview the route.',
    actionLabel: 'Allow location',
    action: 'retry',
  },
  blocked: {
    title: 'Location is off for Netgallon',
    message: 'Allow it in Settings, or go back and type a start address.',
    actionLabel: 'Open Settings',
    action: 'openSettings',
  },
  servicesOff: {
    title: 'Location services are off',
    message: 'Turn them on in Settings, or go back and type a start address.',
    actionLabel: 'Open Settings',
    action: 'openSettings',
  },
  timedOut: {
    title: "We can't find your position",
    message: 'Move to open sky, or go back and type a start address.',
    actionLabel: 'Try again',
    action: 'retry',
  },
} as const;

const NO_ROUTE_TITLES: Record<string, string> = {
  outside_road_data: 'No directions here yet',
  no_truck_route: 'No route for this truck',
  no_route: 'No route found',
};

interface RouteStatusProps {
  guidance: Guidance;
  /** Null while the position is unknown. */
  origin: Coordinate | null;
  destination: Coordinate;
  onBack: () => void;
}

/** Says why there is no route yet, and what to do about it. */
export function RouteStatus({
  guidance,
  origin,
  destination,
  onBack,
}: RouteStatusProps): ReactNode {
  const isOnline = useIsOnline();
  const { position, error } = guidance;
  if (!origin) {
    if (position.status === 'locating' || position.status === 'located') {
      return <LoadingStatus label="Finding your position…" />;
    }
    const { title, message, actionLabel, action } = POSITION_PROBLEMS[position.status];
    return (
      <Problem icon="locate" tone="accent" title={title} message={message}>
        <Button label={actionLabel} onPress={position[action]} />
      </Problem>
    );
  }
  if (!error) return <LoadingStatus label="Finding the best route…" />;

  const code = (error instanceof ApiError && error.code) || '';
  const noRouteTitle = NO_ROUTE_TITLES[code];
  if (noRouteTitle) {
    return (
      <Problem
        icon="trail-sign"
        tone="warning"
        title={noRouteTitle}
        message={getErrorMessage(error)}
      >
        {code === 'no_truck_route' ? (
          <View style={styles.chip}>
            <VehicleChip />
          </View>
        ) : (
          <DetailRow
            label="Direct distance"
            value={formatMeters(measureDistanceMeters(origin, destination))}
          />
        )}
        <Button label="Choose another station" onPress={onBack} />
      </Problem>
    );
  }
  if (!isOnline) {
    const message = 'The route loads as soon as you have a connection.';
    return <Problem icon="cloud-offline" tone="warning" title="You're offline" message={message} />;
  }
  const title = "Couldn't load the route";
  return (
    <Problem icon="alert-circle" tone="danger" title={title} message={getErrorMessage(error)}>
      <Button label="Try again" onPress={guidance.retry} />
    </Problem>
  );
}

function LoadingStatus({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.loading}>
      <Text variant="heading">{label}</Text>
      <Skeleton width="40%" height={28} />
      <Skeleton width="65%" />
    </View>
  );
}

interface ProblemProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function Problem({ icon, tone, title, message, children }: ProblemProps): ReactNode {
  useVoiceOverAnnouncement(title);
  return (
    <>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </View>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  chip: { alignItems: 'flex-start' },
});
