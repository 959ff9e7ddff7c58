import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region as MapRegion } from 'react-native-maps';
import { usePalette } from '../../context/AppearanceContext';
import { useWording } from '../../store/hooks/useWording';
import { radians } from '../../utils/map/distance';
import { type MapSize, TILE_SIZE, type Viewpoint } from '../../utils/map/mapView';
import { type Pin, spotsInView } from '../../utils/map/pins';
import { HAS_GOOGLE_MAPS_KEY } from '../../utils/settings';
import { lookOf, PinFace, pinLabel, type PinLook } from './PinFace';
import { type MapProps, PlainMap } from './PlainMap';

const GLIDE_MS = 300;
const DRAWN_MS = 600;

function regionOf({ lat, lng, zoom }: Viewpoint, { width, height, covered }: MapSize): MapRegion {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    latitude: lat,
    longitude: lng,
    longitudeDelta: width * degreesPerPoint,
    latitudeDelta: (height - covered) * degreesPerPoint * Math.cos(radians(lat)),
  };
}

function viewpointOf({ latitude, longitude, longitudeDelta }: MapRegion, size: MapSize): Viewpoint {
  const zoom = Math.log2((360 * size.width) / (TILE_SIZE * Math.abs(longitudeDelta)));
  return { lat: latitude, lng: longitude, zoom };
}

function PinMarker({
  pin,
  look,
  onPin,
}: {
  pin: Pin;
  look: PinLook;
  onPin(pin: Pin): void;
}): ReactNode {
  const words = useWording();
  // Android redraws a tracked marker on every frame, and an untracked one before its icon is there.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      testID="pin"
      accessibilityLabel={pinLabel(look, words)}
      coordinate={{ latitude: pin.centers[0].lat, longitude: pin.centers[0].lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!drawn}
      onPress={() => onPin(pin)}
    >
      <PinFace {...look} />
    </Marker>
  );
}

function StreetMap(props: MapProps): ReactNode {
  const { viewpoint, size, position, pins, canEnter, onMove, onPin } = props;
  const { scheme } = usePalette();
  const map = useRef<MapView>(null);
  const reported = useRef<Viewpoint>(undefined);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready && viewpoint !== reported.current) {
      map.current?.animateToRegion(regionOf(viewpoint, size), GLIDE_MS);
    }
  }, [ready, viewpoint, size]);
  return (
    <MapView
      ref={map}
      testID="street-map"
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(viewpoint, size)}
      // Android's map takes no padding before it is ready.
      mapPadding={ready ? { top: 0, left: 0, right: 0, bottom: size.covered } : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={scheme}
      showsUserLocation={position !== undefined}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => {
        if (!ready) return;
        const seen = viewpointOf(region, size);
        reported.current = seen;
        onMove(() => seen);
      }}
    >
      {spotsInView(pins, props, size.width / 3).map(({ pin }) => {
        const look = lookOf(pin, canEnter);
        // A marker that is no longer tracked would keep its old face.
        const key = [pin.centers[0].id, look.count, look.tier, look.mine].join();
        return <PinMarker key={key} {...{ pin, look, onPin }} />;
      })}
    </MapView>
  );
}

export function MapSurface(props: MapProps): ReactNode {
  const { scheme } = usePalette();
  if (Platform.OS === 'android' && !HAS_GOOGLE_MAPS_KEY) return <PlainMap {...props} />;
  // Google's map and its markers take their colours only once.
  return <StreetMap key={scheme} {...props} />;
}
