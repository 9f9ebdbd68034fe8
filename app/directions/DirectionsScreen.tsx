import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { ArrivalPanel } from '@/components/directions/ArrivalPanel';
import { GuidanceNotice } from '@/components/directions/GuidanceNotice';
import { ManeuverBanner } from '@/components/directions/ManeuverBanner';
import { OverviewLayout } from '@/components/directions/OverviewLayout';
import { RouteStatus } from '@/components/directions/RouteStatus';
import { RouteView } from '@/components/directions/RouteView';
import { TripHeader } from '@/components/directions/TripHeader';
import { useGuidance } from '@/hooks/directions/useGuidance';
import { useKeepAwake } from '@/hooks/directions/useKeepAwake';
import { useVoiceGuidance } from '@/hooks/directions/useVoiceGuidance';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/types/navigation';

export function DirectionsScreen({ route: { params } }: ScreenProps<'Directions'>): ReactNode {
  const { destination } = params;
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  const [isLive, setIsLive] = useState(false);
  const start = isLive ? undefined : params.start;
  const guidance = useGuidance(destination, start);
  const { active } = guidance;
  const fix = start ? null : guidance.position.fix;
  const liveRoute = start ? null : active;
  const hasArrived = liveRoute?.summary.hasArrived ?? false;
  useVoiceGuidance(liveRoute);
  useKeepAwake(liveRoute !== null && !hasArrived);

  const trip = { destination, start, fix };
  // Going back from a failed live start returns to the preview.
  const handleBack = isLive && !active ? () => setIsLive(false) : goBack;

  function renderContent(): ReactNode {
    if (!active || hasArrived) {
      return (
        <OverviewLayout {...trip} onBack={handleBack}>
          {hasArrived ? (
            <ArrivalPanel destination={destination} onDone={goBack} />
          ) : (
            <RouteStatus
              guidance={guidance}
              origin={start ?? fix}
              destination={destination}
              onBack={goBack}
            />
          )}
        </OverviewLayout>
      );
    }
    if (start) {
      return (
        <RouteView
          {...trip}
          active={active}
          action={{ label: 'Use my location', variant: 'primary', onPress: () => setIsLive(true) }}
          header={
            <TripHeader
              startLabel={start.label}
              destinationName={destination.name}
              onBack={goBack}
            />
          }
        />
      );
    }
    return (
      <RouteView
        {...trip}
        active={active}
        action={{ label: 'End', variant: 'danger', onPress: goBack }}
        header={
          <>
            <ManeuverBanner
              active={active}
              destinationName={destination.name}
              isRequestPending={guidance.isRequestPending}
            />
            <GuidanceNotice guidance={guidance} />
          </>
        }
      />
    );
  }

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {renderContent()}
    </>
  );
}
