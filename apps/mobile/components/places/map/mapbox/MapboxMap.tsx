import {
  Camera,
  MapView,
  MarkerView,
  StyleURL,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '@/theme/styles';
import { space } from '@/theme/tokens';
import type { MapBodyProps } from '../body-props';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  isInView,
  toScreen,
  type Camera as MapCamera,
} from '../geometry/camera';
import { fromCoordinates, toCoordinates } from './coordinates';
import { MapboxShapes } from './MapboxShapes';

interface Props extends MapBodyProps {
  onFailure: () => void;
}

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const GLIDE_MS = 250;
/** Markers are native views, so only those within a short drag of the screen exist. */
const MARKER_MARGIN = 200;

let setUp: Promise<void> | undefined;

/** Android needs the token in place before telemetry can be switched off. */
function setUpMapbox(): Promise<void> {
  setUp ??= setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null).then(() =>
    setTelemetryEnabled(false),
  );
  return setUp;
}

function keyOf({ centre, zoom }: MapCamera): string {
  return [centre.lat, centre.lng, zoom].map((value) => value.toFixed(5)).join();
}

/** It has no location puck: the map never learns where the phone is. */
export function MapboxMap({
  label,
  view,
  coveredBottom,
  rings,
  cells,
  overlays,
  onMove,
  onTap,
  onFailure,
}: Props): ReactNode {
  const scheme = useScheme();
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const [isSetUp, setIsSetUp] = useState(false);
  /** Where the native map is, or is heading. */
  const shown = useRef(keyOf(view));
  const hasStyle = useRef(false);

  const fail = useEffectEvent(onFailure);
  useEffect(
    () =>
      void setUpMapbox().then(
        () => setIsSetUp(true),
        () => fail(),
      ),
    [],
  );

  useEffect(() => {
    if (shown.current === keyOf(view)) return;
    shown.current = keyOf(view);
    camera.current?.setCamera({
      centerCoordinate: toCoordinates(view.centre),
      zoomLevel: view.zoom,
      animationDuration: GLIDE_MS,
    });
  }, [view]);

  if (!isSetUp) return null;
  const bottom = coveredBottom + space.sm;
  return (
    <MapView
      aria-label={label}
      style={StyleSheet.absoluteFill}
      styleURL={scheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      // A texture view can have rounded corners and sit in a sheet; a surface view cannot.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      scaleBarUnits="metric"
      scaleBarPosition={{ top: space.sm, left: space.sm }}
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, right: space.sm }}
      onDidFinishLoadingStyle={() => (hasStyle.current = true)}
      // Each failed tile is reported here too, and Android does not say which kind of error it is.
      onMapLoadingError={() => {
        if (!hasStyle.current) onFailure();
      }}
      onPress={({ geometry }) => onTap?.(fromCoordinates(geometry.coordinates))}
      onMapIdle={({ properties }) => {
        const reached = { centre: fromCoordinates(properties.center), zoom: properties.zoom };
        if (shown.current === keyOf(reached)) return;
        shown.current = keyOf(reached);
        onMove(reached);
      }}
    >
      <Camera
        ref={camera}
        defaultSettings={{
          centerCoordinate: toCoordinates(view.centre),
          zoomLevel: view.zoom,
        }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <MapboxShapes rings={rings} cells={cells} />
      {overlays
        .filter(({ position }) => isInView(toScreen(position, view), view, MARKER_MARGIN))
        .map(({ key, position, anchor, element }) => (
          <MarkerView
            key={key}
            coordinate={toCoordinates(position)}
            anchor={ANCHORS[anchor]}
            allowOverlap
          >
            {element}
          </MarkerView>
        ))}
    </MapView>
  );
}
