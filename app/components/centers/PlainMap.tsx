import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '../../context/AppearanceContext';
import type { CanEnter } from '../../store/hooks/useAdmission';
import { useWording } from '../../store/hooks/useWording';
import { TOUCH_TARGET } from '../../utils/look';
import type { LatLng } from '../../utils/map/distance';
import {
  cornerOf,
  dragged,
  type MapSize,
  type Point,
  project,
  type Viewpoint,
  zoomed,
} from '../../utils/map/mapView';
import type { Pin, PinFinder } from '../../utils/map/pins';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { PinFace, pinLabel } from './PinFace';
import { PlainBackdrop } from './PlainBackdrop';

export interface MapProps {
  viewpoint: Viewpoint;
  size: MapSize;
  position: LatLng | undefined;
  findPins: PinFinder;
  canEnter: CanEnter;
  onMove(change: (from: Viewpoint) => Viewpoint): void;
  onPin(pin: Pin): void;
}

const NAME = { width: 104, height: 30 };

/** Whether a name under `spot` would keep clear of the other pins and of their names. */
function hasRoom(spot: Point, spots: Point[]): boolean {
  return spots.every((other) => {
    const [across, down] = [Math.abs(other.x - spot.x), other.y - spot.y];
    const hitsName = across < NAME.width && down >= 0 && down < NAME.height;
    const hitsPin = across < NAME.width / 2 + 16 && down >= 0 && down < NAME.height + 36;
    return other === spot || !(hitsName || hitsPin);
  });
}

interface PinButtonProps {
  pin: Pin;
  /** What found the pin. With another finder, the same label may stand for other centers. */
  finder: PinFinder;
  label: string;
  mine: boolean;
  onPin(pin: Pin): void;
}

// A drag moves dozens of pins a frame, and finds each as a new object.
const PinButton = memo(
  function PinButton({ pin, label, mine, onPin }: PinButtonProps): ReactNode {
    return (
      <Touchable testID="pin" aria-label={label} onPress={() => onPin(pin)} style={styles.pin}>
        <PinFace pin={pin} mine={mine} />
      </Touchable>
    );
  },
  (before, now) =>
    before.finder === now.finder && before.label === now.label && before.onPin === now.onPin,
);

/** Pins on a plain background, where there is no street map: on the web, and on Android without a key. */
export function PlainMap(props: MapProps): ReactNode {
  const { viewpoint, size, position, findPins, canEnter, onMove, onPin } = props;
  const words = useWording();
  const { card } = usePalette();
  const [dragging, setDragging] = useState(false);
  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId('map-drag')
      .minDistance(4)
      .onStart(() => setDragging(true))
      .onChange(({ changeX: x, changeY: y }) => onMove((from) => dragged(from, { x, y })))
      // A browser follows a drag with a click on whatever was dragged.
      .onFinalize(() => setTimeout(() => setDragging(false))),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onMove((from) => zoomed(from, Math.log2(scaleChange)))),
  );

  const corner = cornerOf(viewpoint, size);
  const spots = findPins(viewpoint, size, TOUCH_TARGET / 2).map((pin) => {
    const { x, y } = project(pin, viewpoint.zoom);
    const mine = pin.center !== undefined && canEnter(pin.center);
    return { pin, mine, x: x - corner.x, y: y - corner.y };
  });
  return (
    <GestureDetector gesture={gestures}>
      <View testID="plain-map" collapsable={false} style={styles.map}>
        <PlainBackdrop viewpoint={viewpoint} size={size} position={position} />
        {spots.map((spot) => (
          <View key={spot.pin.key} style={[styles.spot, { left: spot.x, top: spot.y }]}>
            <PinButton
              pin={spot.pin}
              finder={findPins}
              label={pinLabel(spot.pin, spot.mine, words)}
              mine={spot.mine}
              onPin={dragging ? ignore : onPin}
            />
            {spot.pin.center && hasRoom(spot, spots) && (
              <AppText
                aria-hidden
                variant="tag"
                centered
                numberOfLines={2}
                allowFontScaling={false}
                style={[styles.name, { textShadowColor: card }]}
              >
                {spot.pin.center.name}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

function ignore(): void {}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  spot: { position: 'absolute', marginLeft: -TOUCH_TARGET / 2, marginTop: -TOUCH_TARGET / 2 },
  pin: { alignItems: 'center' },
  name: {
    position: 'absolute',
    top: TOUCH_TARGET - 4,
    left: (TOUCH_TARGET - NAME.width) / 2,
    width: NAME.width,
    maxWidth: NAME.width,
    fontSize: 12,
    lineHeight: 14,
    textShadowRadius: 3,
    pointerEvents: 'none',
  },
});
