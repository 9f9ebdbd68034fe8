import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { AMENITIES, AMENITY_DETAILS } from '@/constants/amenities';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Amenity } from '@/types/finder';
import { formatOpeningHours } from '@/utils/openingHours';

export function AmenityList({ amenities }: { amenities: Amenity[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="cardTitle">
        Amenities
      </Text>
      <View style={styles.tags}>
        {amenities.length === 0 && <Text color="textSecondary">None listed</Text>}
        {AMENITIES.filter((amenity) => amenities.includes(amenity)).map((amenity) => (
          <View key={amenity} style={styles.tag}>
            <Icon name={AMENITY_DETAILS[amenity].icon} size={15} color="textSecondary" />
            <Text variant="label">{AMENITY_DETAILS[amenity].label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface OpeningHoursProps {
  hours: string | null;
  /** Hours that the server could not evaluate are shown verbatim. */
  isValid: boolean;
}

export function OpeningHours({ hours, isValid }: OpeningHoursProps): ReactNode {
  const styles = useStyles();
  const text = hours && isValid ? formatOpeningHours(hours).join('\n') : hours;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="cardTitle">
        Hours
      </Text>
      <Text color="textSecondary">{text || 'Not listed'}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 6, paddingVertical: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: 10,
    backgroundColor: colors.muted,
  },
}));
