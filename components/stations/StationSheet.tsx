import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SearchCriteria, Station } from '@/types/finder';

import { LocationReportSheet } from './LocationReportSheet';
import { StationDetail } from './StationDetail';

interface StationSheetProps {
  station: Station;
  /** The search that listed `station`. */
  criteria: SearchCriteria;
  isOpen: boolean;
  onClose: () => void;
}

export function StationSheet({ station, criteria, isOpen, onClose }: StationSheetProps): ReactNode {
  const { navigate } = useAppNavigation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { name, address, lat, lng } = station;

  function openDirections(): void {
    const { start } = criteria;
    onClose();
    navigate('Directions', {
      destination: { name, address, lat, lng },
      start: start ? { label: start.label, lat: start.lat, lng: start.lng } : undefined,
    });
  }

  function openMyCard(): void {
    onClose();
    navigate('MyCard');
  }

  return (
    <>
      <Sheet title={name} subtitle={address ?? undefined} isOpen={isOpen} onClose={onClose}>
        <StationDetail
          station={station}
          searchedFuel={criteria.fuel}
          onOpenDirections={openDirections}
          onOpenMyCard={openMyCard}
          onReportLocation={() => setIsReportOpen(true)}
        />
      </Sheet>
      <LocationReportSheet
        station={station}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
