import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Center } from '@gym-finder/core/contract/catalog';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  type GestureResponderEvent,
  type ListRenderItemInfo,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { usePalette } from '../context/AppearanceContext';
import type { Place } from '../utils/distance';
import { RADIUS, SPACE } from '../utils/look';
import type { MapSize } from '../utils/mapView';
import { useWording } from '../utils/wording';
import { AppText } from './AppText';
import { CenterRow } from './CenterRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  centers: Center[];
  /** The list goes back to its top when this changes. */
  searchKey: string;
  size: MapSize;
  position: Place | undefined;
  header?: ReactElement;
  empty: ReactElement;
  onOpen(center: Center): void;
}

const HANDLE_HEIGHT = 52;
const TAP_SLOP = 10;
const [HALF, FULL] = [1, 2];
// A wheel cannot drag the sheet up, so in a browser the list scrolls at any height.
const LIST_DRAGS_SHEET = Platform.OS !== 'web';

// The sheet takes its handle as a component, with no way to give it props.
const HandleContext = createContext({ title: '', order: '', full: false, toggle: () => {} });

function Handle(): ReactNode {
  const { title, order, full, toggle } = use(HandleContext);
  const { outline } = usePalette();
  const pressedAt = useRef(NaN);
  // A browser follows a drag of the handle with a click on it.
  const toggleUnlessDragged = ({ nativeEvent }: GestureResponderEvent): void => {
    const dragged = Math.abs(nativeEvent.pageY - pressedAt.current) > TAP_SLOP;
    pressedAt.current = NaN;
    if (!dragged) toggle();
  };
  return (
    <Touchable
      aria-label={`${title}, ${order}`}
      aria-expanded={full}
      onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageY)}
      onPress={toggleUnlessDragged}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: outline }]} />
      <View style={styles.summary}>
        <AppText variant="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {order}
        </AppText>
        <Icon name={full ? 'chevron-down' : 'chevron-up'} size={20} />
      </View>
    </Touchable>
  );
}

function Background({ style }: { style?: View['props']['style'] }): ReactNode {
  const { page, border } = usePalette();
  return <View style={[style, styles.sheet, { backgroundColor: page, borderColor: border }]} />;
}

export function CenterSheet(props: Props): ReactNode {
  const { centers, searchKey, size, position, header, empty, onOpen } = props;
  const { t, number } = useWording();
  const sheet = useRef<BottomSheet>(null);
  const [stop, setStop] = useState(HALF);
  const heights = useMemo(
    () => [Math.min(HANDLE_HEIGHT, size.covered - 1), size.covered, size.height],
    [size],
  );
  const hidden = LIST_DRAGS_SHEET ? 0 : size.height - (heights[stop] ?? 0);
  const handle = {
    title: t('home.count', { count: centers.length, total: number(centers.length) }),
    order: t(position ? 'home.byDistance' : 'home.byName'),
    full: stop === FULL,
    toggle: () => sheet.current?.snapToIndex(stop === FULL ? HALF : FULL),
  };
  return (
    <HandleContext value={handle}>
      <BottomSheet
        ref={sheet}
        index={HALF}
        snapPoints={heights}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={LIST_DRAGS_SHEET}
        // By default a screen reader meets the whole sheet as one English-labelled slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={Background}
        onAnimate={(_, to) => setStop(to)}
        onChange={setStop}
      >
        <BottomSheetFlatList
          key={searchKey}
          testID="center-list"
          data={centers}
          extraData={position}
          keyExtractor={(center: Center) => center.id}
          renderItem={({ item }: ListRenderItemInfo<Center>) => (
            <View style={styles.item}>
              <CenterRow center={item} position={position} onOpen={onOpen} />
            </View>
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.item}
          ListEmptyComponent={empty}
          initialNumToRender={stop === FULL ? 6 : 3}
          maxToRenderPerBatch={4}
          windowSize={5}
          contentContainerStyle={[styles.list, { paddingBottom: hidden + SPACE.sm }]}
        />
      </BottomSheet>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, paddingHorizontal: SPACE.lg, gap: SPACE.xs },
  grip: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACE.lg },
  item: { paddingBottom: SPACE.sm },
});
