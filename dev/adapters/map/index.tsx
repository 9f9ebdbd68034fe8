import 'maplibre-gl/dist/maplibre-gl.css';

import { type GeoJSONSource, Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { config } from '@/config';
import type { MapAdapter, MapViewProps } from '@/types/adapters/map';

import { buildCircleFeatures, buildRouteFeature, toLngLat } from './geoJson';
import { buildMapStyle } from './mapStyle';
import { PreviewMarker } from './PreviewMarker';

/** MapLibre's tiles are twice as wide as Google's, so its zoom is one lower for the same scale. */
const ZOOM_OFFSET = 1;
const STREETS_URL = `${config.apiUrl}/dev/map/streets.geojson`;

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

function PreviewMapView({
  ref,
  markers,
  circles,
  route,
  padding: { top, right, bottom, left },
  onReady,
  onZoomChange,
  onUserMove,
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [libreMap, setLibreMap] = useState<LibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const { width, height } = useWindowDimensions();
  const reportReady = useEffectEvent(onReady);
  const reportZoom = useEffectEvent(onZoomChange);
  const reportUserMove = useEffectEvent(() => onUserMove?.());

  useEffect(() => {
    if (!containerRef.current) return;
    const instance = new LibreMap({
      container: containerRef.current,
      style: buildMapStyle(STREETS_URL),
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    instance.once('style.load', () => {
      setLibreMap(instance);
      reportReady();
    });
    instance.on('movestart', ({ originalEvent }) => {
      setIsIdle(false);
      if (originalEvent) reportUserMove();
    });
    instance.on('idle', () => setIsIdle(true));
    instance.on('moveend', () => reportZoom(instance.getZoom() + ZOOM_OFFSET));
    // The streets fail to load offline. The default handler's console.error would cover the app.
    instance.on('error', ({ error }) => console.warn(error.message));
    return () => instance.remove();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: ({ west, south, east, north }, duration) =>
        libreMap?.fitBounds([west, south, east, north], { duration, linear: true }),
      follow: ({ center, zoom, headingDegrees }, duration) =>
        libreMap?.easeTo({
          center: toLngLat(center),
          zoom: zoom - ZOOM_OFFSET,
          bearing: headingDegrees ?? libreMap.getBearing(),
          duration,
        }),
      setZoom: (zoom, duration) => libreMap?.easeTo({ zoom: zoom - ZOOM_OFFSET, duration }),
    }),
    [libreMap],
  );

  useEffect(() => {
    // The camera is fitted to a new window size before MapLibre has observed that size.
    libreMap?.resize().setPadding({ top, right, bottom, left });
  }, [libreMap, top, right, bottom, left, width, height]);

  useEffect(() => {
    void libreMap?.getSource<GeoJSONSource>('route')?.setData(buildRouteFeature(route ?? []));
  }, [libreMap, route]);

  useEffect(() => {
    void libreMap?.getSource<GeoJSONSource>('circles')?.setData(buildCircleFeatures(circles));
  }, [libreMap, circles]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      data-idle={isIdle}
      data-route-point-count={route?.length ?? 0}
      style={{ position: 'absolute', inset: 0, zIndex: 0 }}
    >
      {libreMap &&
        markers.map((marker) => (
          <PreviewMarker key={marker.key} libreMap={libreMap} marker={marker} />
        ))}
    </div>
  );
}

export const map: MapAdapter = { MapView: PreviewMapView };
