import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, EmptyState, type IconName, ListRow, QueryView } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Place } from '@/types/finder';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  address: 'location-outline',
  street: 'trail-sign-outline',
  town: 'business-outline',
  postcode: 'mail-outline',
  station: 'water-outline',
};

interface PlaceResultsProps {
  query: UseQueryResult<Place[]>;
  onChoose: (place: Place) => void;
}

export function PlaceResults({ query, onChoose }: PlaceResultsProps): ReactNode {
  // Offline, the results of an earlier text would stay on screen indefinitely.
  const data = useIsOnline() || !query.isPlaceholderData ? query.data : undefined;
  return (
    <QueryView query={{ ...query, data }}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Check the spelling, or try the nearest town or ZIP code."
          />
        ) : (
          <Card style={styles.card}>
            {places.map((place, index) => (
              <Fragment key={`${place.label} ${place.lat} ${place.lng}`}>
                {index > 0 && <Divider />}
                <ListRow
                  isPlain
                  icon={PLACE_ICONS[place.kind]}
                  title={place.title}
                  subtitle={place.subtitle}
                  label={place.label}
                  onPress={() => onChoose(place)}
                />
              </Fragment>
            ))}
          </Card>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
});
