import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { RADIUS_MILES } from '@/constants/finder';
import { SPACING } from '@/constants/theme';
import { updateFinderPreferences } from '@/stores/finderPreferencesStore';
import type { SearchCriteria } from '@/types/finder';

const WIDER_RADII_MILES = [RADIUS_MILES.default, 25, RADIUS_MILES.maximum];

export function NoStations({ criteria }: { criteria: SearchCriteria }): ReactNode {
  const { radiusMiles, amenities, isAlongRoute } = criteria;
  const widerMiles = isAlongRoute
    ? undefined
    : WIDER_RADII_MILES.find((miles) => miles > radiusMiles);
  const hasAmenityFilter = amenities.length > 0;
  const hint = widerMiles ? '' : ' Try another start or destination.';
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" align="center">
        {isAlongRoute
          ? 'No stations along this route'
          : `No stations within ${radiusMiles}\u00A0mi`}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {hasAmenityFilter
          ? 'None here has every amenity you picked.'
          : `None here accepts your card.${hint}`}
      </Text>
      {widerMiles && (
        <Button
          label={`Search within ${widerMiles} mi`}
          onPress={() => updateFinderPreferences({ radiusMiles: widerMiles })}
        />
      )}
      {hasAmenityFilter && (
        <Button
          label="Clear amenity filters"
          variant="secondary"
          onPress={() => updateFinderPreferences({ amenities: [] })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.xs },
  message: { marginBottom: SPACING.xs },
});
