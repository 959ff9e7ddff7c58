import type { Center } from '@gym-finder/core/contract/catalog';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useWording } from '../../store/hooks/useWording';
import { RADIUS, SPACE } from '../../utils/look';
import type { LatLng } from '../../utils/map/distance';
import { framing, type MapSize, MAX_ZOOM, type Viewpoint, zoomed } from '../../utils/map/mapView';
import { clusterAt, type Pin } from '../../utils/map/pins';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { CenterRow } from './CenterRow';
import { MapSurface } from './MapSurface';
import { TierMark } from './PinFace';

interface Props {
  centers: Center[];
  /** What the map opens on, and goes back to. */
  overview: LatLng[];
  size: MapSize;
  position: LatLng | undefined;
  onOpen(center: Center): void;
}

const OVERVIEW_ZOOM = 15;
/** A cluster that still fits the screen at this zoom would never come apart on the map. */
const ONE_POINT_ZOOM = MAX_ZOOM + 1;

export function CenterMap({ centers, overview, size, position, onOpen }: Props): ReactNode {
  const { t, number, tierName } = useWording();
  const { page, border } = usePalette();
  // Until the member moves the map, it follows the overview.
  const [moved, setMoved] = useState<Viewpoint>();
  const [together, setTogether] = useState<Center[]>();
  // Left to itself, the compiler would frame and cluster again on every frame of a drag.
  const framed = useMemo(() => framing(overview, size, OVERVIEW_ZOOM), [overview, size]);
  const viewpoint = moved ?? framed;
  const onMove = (change: (from: Viewpoint) => Viewpoint): void =>
    setMoved((from) => change(from ?? framed));

  // In half steps, so that a pinch does not cluster again on every frame.
  const zoom = Math.floor(viewpoint.zoom * 2 + 0.01) / 2;
  const findPins = useMemo(() => clusterAt(centers, zoom), [centers, zoom]);
  const onPin = (pin: Pin): void => {
    if (pin.center) return onOpen(pin.center);
    const members = pin.members();
    const closer = framing(members, size, ONE_POINT_ZOOM);
    if (closer.zoom === ONE_POINT_ZOOM || zoom >= MAX_ZOOM - 0.5) return setTogether(members);
    setMoved(zoomed(closer, Math.max(0, zoom + 1 - closer.zoom)));
  };

  const floating = { backgroundColor: page, borderColor: border };
  const zoomBy = (steps: number): void => onMove((from) => zoomed(from, steps));
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapSurface {...{ viewpoint, size, position, findPins, onMove, onPin }} />
      <View aria-hidden style={[styles.legend, floating]}>
        {(['standard', 'premium'] as const).map((tier) => (
          <View key={tier} style={styles.key}>
            <TierMark tier={tier} size={16} />
            <AppText variant="tag" allowFontScaling={false} style={styles.keyText}>
              {tierName(tier)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.buttons, floating]}>
        <IconButton icon="add" label={t('home.zoomIn')} onPress={() => zoomBy(1)} />
        <IconButton icon="remove" label={t('home.zoomOut')} onPress={() => zoomBy(-1)} />
        <IconButton
          icon="locate-outline"
          size={20}
          label={t('home.recenter')}
          onPress={() => setMoved(undefined)}
        />
      </View>
      {together && (
        <Dialog
          title={t('home.together', { total: number(together.length) })}
          onClose={() => setTogether(undefined)}
          actions={
            <Button
              kind="outline"
              label={t('common.close')}
              onPress={() => setTogether(undefined)}
            />
          }
        >
          {together.map((center) => (
            <CenterRow
              key={center.id}
              center={center}
              position={position}
              onOpen={() => {
                setTogether(undefined);
                onOpen(center);
              }}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    pointerEvents: 'none',
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  keyText: { fontSize: 11, lineHeight: 16 },
  buttons: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
