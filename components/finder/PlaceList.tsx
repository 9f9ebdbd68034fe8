import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, type IconName, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Place } from '@/types/finder';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  address: 'location-outline',
  street: 'trail-sign-outline',
  town: 'business-outline',
  postcode: 'mail-outline',
  station: 'water-outline',
};

interface PlaceListProps {
  places: Place[];
  onChoose: (place: Place) => void;
}

export function PlaceList({ places, onChoose }: PlaceListProps): ReactNode {
  return (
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
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
});
