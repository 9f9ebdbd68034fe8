import { type Map as LibreMap, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import type { MapMarker } from '@/types/adapters/map';

import { toLngLat } from './geoJson';

interface PreviewMarkerProps {
  libreMap: LibreMap;
  marker: MapMarker;
}

function createLibreMarker({ anchor, zIndex, coordinate, headingDegrees }: MapMarker): Marker {
  const element = document.createElement('div');
  element.style.zIndex = String(zIndex);
  const rotationAlignment = headingDegrees === undefined ? 'viewport' : 'map';
  return new Marker({ element, anchor, rotationAlignment }).setLngLat(toLngLat(coordinate));
}

export function PreviewMarker({ libreMap, marker }: PreviewMarkerProps): ReactNode {
  const [libreMarker] = useState(() => createLibreMarker(marker));
  const { coordinate, headingDegrees = 0, label, content, onPress } = marker;

  useEffect(() => {
    libreMarker.addTo(libreMap);
    return () => void libreMarker.remove();
  }, [libreMap, libreMarker]);

  useEffect(() => {
    libreMarker.setLngLat(toLngLat(coordinate)).setRotation(headingDegrees);
  }, [libreMarker, coordinate, headingDegrees]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    libreMarker.getElement(),
  );
}
