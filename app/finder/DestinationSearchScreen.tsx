import { type ReactNode, useState } from 'react';

import { PlaceList } from '@/components/finder/PlaceList';
import { PlaceResults } from '@/components/finder/PlaceResults';
import { EmptyState, ListRow, Screen, SearchField, SectionHeader } from '@/components/ui';
import { usePlaceSearch } from '@/hooks/finder/usePlaceSearch';
import { useRecentPlaces } from '@/hooks/finder/useRecentPlaces';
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
  const recent = useRecentPlaces();

  function choosePlace(place: Place | null): void {
    if (place) recent.addPlace(place);
    setPlace(place);
    goBack();
  }

  function chooseFirstResult(): void {
    const place = query.data?.[0];
    if (isCurrent && place) choosePlace(place);
  }

  function renderContent(): ReactNode {
    if (text.trim() !== '') return <PlaceResults query={query} onChoose={choosePlace} />;
    if (recent.places.length === 0) {
      const message = "Type a street address, a town, a ZIP code or a station's name.";
      return <EmptyState icon={icon} title={heading} message={message} />;
    }
    return (
      <>
        <SectionHeader title="Recent" actionLabel="Clear" onAction={recent.clearPlaces} />
        <PlaceList places={recent.places} onChoose={choosePlace} />
      </>
    );
  }

  const searchField = (
    <SearchField
      label={title}
      placeholder="Address or town"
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
      {renderContent()}
    </Screen>
  );
}
