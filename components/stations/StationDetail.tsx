import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Banner, Button, Skeleton } from '@/components/ui';
import type { Fuel } from '@/constants/fuels';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStationDetail } from '@/hooks/stations/useStationQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/apiError';
import type { Station } from '@/types/finder';
import { describeOpenStatus } from '@/utils/openingHours';
import { describeDistance } from '@/utils/stations';

import { CardCheck } from './CardCheck';
import { FuelPriceTable } from './FuelPriceTable';
import { PriceHero } from './PriceHero';
import { AmenityList, OpeningHours } from './StationFacts';

interface StationDetailProps {
  station: Station;
  searchedFuel: Fuel;
  onOpenDirections: () => void;
  onOpenMyCard: () => void;
  onReportLocation: () => void;
}

/** Shows what the list knows at once, and the rest when the detail has loaded. */
export function StationDetail({
  station,
  searchedFuel,
  onOpenDirections,
  onOpenMyCard,
  onReportLocation,
}: StationDetailProps): ReactNode {
  const isOnline = useIsOnline();
  const { data: detail, error, isFetching, refetch } = useStationDetail(station.id);
  const [fuel, setFuel] = useState(searchedFuel);
  const price = detail ? detail.prices.find((entry) => entry.fuel === fuel) : station.price;

  return (
    <>
      <View style={styles.badges}>
        {detail?.openStatus && (
          <Badge
            tone={detail.openStatus.isOpen ? 'success' : 'danger'}
            icon="time-outline"
            label={describeOpenStatus(detail.openStatus, detail.timeZone)}
          />
        )}
        {!detail && station.isOpen === false && (
          <Badge tone="danger" icon="time-outline" label="Closed" />
        )}
        <Badge icon="navigate-outline" label={describeDistance(station)} />
        {detail?.isFlagged && <Badge tone="warning" icon="flag" label="Location under review" />}
      </View>
      <PriceHero fuel={fuel} price={price ?? null} />
      {isOnline && <CardCheck stationId={station.id} fuel={fuel} onOpenMyCard={onOpenMyCard} />}
      <Button label="Directions" icon="navigate" onPress={onOpenDirections} />
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message="Offline · These are saved details." />
      )}
      {isOnline && error && !isFetching && (
        <Banner
          tone="danger"
          title="Other prices and hours didn't load"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onAction={() => void refetch()}
        />
      )}
      {!detail && isFetching && <Skeleton height={180} radius={RADIUS.lg} />}
      {detail && <FuelPriceTable prices={detail.prices} selectedFuel={fuel} onSelect={setFuel} />}
      <AmenityList amenities={detail?.amenities ?? station.amenities} />
      {detail && <OpeningHours hours={detail.hours} isValid={detail.openStatus !== null} />}
      <Button
        label="Report wrong location"
        icon="flag-outline"
        variant="secondary"
        needsNetwork
        onPress={onReportLocation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
