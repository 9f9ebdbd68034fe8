import { type ReactNode, useState } from 'react';

import { PlaceResults } from '@/components/finder/PlaceResults';
import { EmptyState, ListRow, Screen, SearchField } from '@/components/ui';
import { usePlaceSearch } from '@/hooks/finder/usePlaceSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { setDestination, setStart, useTripStore } from '@/stores/tripStore';
import type { Place } from '@/types/finder';
import type { ScreenProps } from '@/types/navigation';

const TARGETS = {
  origin: {
    title: 'Start address',
    heading: 'Where are you starting?',
    icon: 'navigate-outline',
    setPlace: setStart,
  },
  destination: {
    title: 'Destination',
    heading: 'Where are you headed?',
    icon: 'flag-outline',
    setPlace: setDestination,
  },
} as const;

export function DestinationSearchScreen({ route }: ScreenProps<'DestinationSearch'>): ReactNode {
  const { target, near } = route.params;
  const { title, heading, icon, setPlace } = TARGETS[target];
  const { goBack } = useAppNavigation();
  const hasTypedStart = useTripStore((trip) => trip.start !== null);
  const [text, setText] = useState('');
  const { query, isCurrent } = usePlaceSearch(text, near);

  function choosePlace(place: Place | null): void {
    setPlace(place);
    goBack();
  }

  function chooseFirstResult(): void {
    const place = query.data?.[0];
    if (isCurrent && place) choosePlace(place);
  }

  const searchField = (
    <SearchField
      label={title}
      placeholder="Address, town, ZIP or station"
      value={text}
      onChangeText={setText}
      onSubmitEditing={chooseFirstResult}
      autoFocus
    />
  );
  return (
    <Screen title={title} headerBottom={searchField}>
      {target === 'origin' && hasTypedStart && (
        <ListRow icon="locate" title="Use my location" onPress={() => choosePlace(null)} />
      )}
      {text.trim() === '' ? (
        <EmptyState
          icon={icon}
          title={heading}
          message="Type a street address, a town, a ZIP code or a station's name."
        />
      ) : (
        <PlaceResults query={query} onChoose={choosePlace} />
      )}
    </Screen>
  );
}
