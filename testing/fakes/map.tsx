import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { FollowCamera, MapAdapter, MapBounds, MapViewProps } from '@/types/adapters/map';

type RecordedCamera = FollowCamera | { kind: 'fit'; bounds: MapBounds };

export interface FakeMap extends MapAdapter {
  getLastProps(): MapViewProps | undefined;
  getLastCamera(): RecordedCamera | undefined;
  getLastDurationMs(): number | undefined;
  simulatePan(): void;
}

/** Renders each marker as a plain element. At the default `zoom`, pins are not clustered. */
export function createFakeMap(zoom = 16): FakeMap {
  let lastProps: MapViewProps | undefined;
  let lastCamera: RecordedCamera | undefined;
  let lastDurationMs: number | undefined;

  function recordMove(camera: RecordedCamera, durationMs: number): void {
    lastCamera = camera;
    lastDurationMs = durationMs;
  }

  function FakeMapView(props: MapViewProps): ReactNode {
    const { ref, markers, onReady, onZoomChange } = props;
    const reportReady = useEffectEvent(() => {
      onReady();
      onZoomChange(zoom);
    });
    useEffect(() => reportReady(), []);
    useEffect(() => {
      lastProps = props;
    });
    useImperativeHandle(
      ref,
      () => ({
        fitBounds: (bounds, durationMs) => recordMove({ kind: 'fit', bounds }, durationMs),
        follow: recordMove,
        setZoom: onZoomChange,
      }),
      [onZoomChange],
    );
    return (
      <View testID="map">
        {markers.map(({ key, label, content, onPress }) => (
          <Pressable key={key} aria-label={label} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    getLastProps: () => lastProps,
    getLastCamera: () => lastCamera,
    getLastDurationMs: () => lastDurationMs,
    simulatePan: () => lastProps?.onUserMove?.(),
  };
}
