import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StationSheet } from '@/components/stations/StationSheet';
import { PANEL_INDEXES, usePanelLayout } from '@/hooks/finder/usePanelLayout';
import { useSearchCriteria } from '@/hooks/finder/useSearchCriteria';
import { useStationSearch } from '@/hooks/finder/useStationSearch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Station } from '@/types/finder';
import type { Coordinate } from '@/types/geo';

import { FinderMap } from './FinderMap';
import { FinderToolbar } from './FinderToolbar';
import { OriginCard } from './OriginCard';
import { ResultsPanel } from './ResultsPanel';
import { StartPrompt } from './StartPrompt';
import { StationList } from './StationList';

interface FinderContentProps {
  origin: Coordinate | null;
  /** There is no position, and none is expected. */
  needsStart: boolean;
}

/** Memoized, so that a position update that leaves `origin` as it is renders no list row. */
export const FinderContent = memo(function FinderContent({
  origin,
  needsStart,
}: FinderContentProps): ReactNode {
  const isOnline = useIsOnline();
  const criteria = useSearchCriteria();
  const search = useStationSearch(origin, criteria);
  const [panelIndex, setPanelIndex] = useState<number>(PANEL_INDEXES.split);
  const { snapPoints, mapPadding, hiddenHeight } = usePanelLayout(panelIndex);
  // A covered screen can be laid out with no height, at which the panel would lose its snap point.
  const [hasHeight, setHasHeight] = useState(true);
  const isFocused = useIsFocused();
  const [selectedStation, setSelectedStation] = useState<Station | null>(null);
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const openStation = useCallback((station: Station) => {
    setSelectedStation(station);
    setIsDetailOpen(true);
  }, []);

  // An address cannot be searched offline, so the stored list is all that there is to show.
  if (needsStart && (isOnline || !search.results)) return <StartPrompt />;

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
    >
      <FinderMap
        origin={origin}
        criteria={criteria}
        results={search.results}
        padding={mapPadding}
        selectedStationId={selectedStation?.id}
        onStationPress={openStation}
      />
      <FinderToolbar
        origin={origin}
        criteria={criteria}
        stationCount={search.query.data?.pages[0]?.totalCount}
      />
      {hasHeight && (
        <ResultsPanel
          index={panelIndex}
          snapPoints={snapPoints}
          onIndexChange={(index) => isFocused && setPanelIndex(index)}
          header={<OriginCard origin={origin} start={criteria.start} />}
        >
          <StationList
            search={search}
            criteria={criteria}
            bottomInset={hiddenHeight}
            onStationPress={openStation}
          />
        </ResultsPanel>
      )}
      {selectedStation && (
        <StationSheet
          key={selectedStation.id}
          station={selectedStation}
          criteria={search.results?.firstPage.search.criteria ?? criteria}
          isOpen={isDetailOpen}
          onClose={() => setIsDetailOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
