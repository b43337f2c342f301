import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space } from '../../theme';
import { PickerSheet } from './PickerSheet';
import { arrangeRows } from './reorderGeometry';
import { ReorderGrip } from './ReorderGrip';
import { Text } from './Text';

interface ReorderListProps<Item> {
  items: readonly Item[];
  nameOf: (item: Item, index: number) => string;
  /** Put `grip` anywhere in the row. */
  renderItem: (row: { item: Item; index: number; grip: ReactNode; lifted: boolean }) => ReactNode;
  /** Must reorder `items` at once. */
  onMove: (from: number, to: number) => void;
  disabled?: boolean;
}

type PointsById = Record<string, number>;

interface Motion {
  heldId: string | null;
  /** How far each row has slid, over all drags. */
  slid: PointsById;
}

const GAP = space.sm;
const SLIDE = { duration: 160 };

function SlidingRow({ id, motion, style, ...view }: ViewProps & { id: string; motion: SharedValue<Motion> }) {
  const slide = useAnimatedStyle(() => {
    const { heldId, slid } = motion.get();
    const offset = slid[id] ?? 0;
    return {
      transform: [
        { translateY: heldId === id ? offset : withTiming(offset, SLIDE) },
        { scale: withTiming(heldId === id ? 1.02 : 1, SLIDE) },
      ],
    };
  });
  return <Animated.View role="listitem" {...view} style={[style, slide]} />;
}

/** A few rows of any height. A row's grip can be dragged, moved with the arrow keys, or pressed to pick a place. */
export function ReorderList<Item extends { id: string }>({
  items,
  nameOf,
  renderItem,
  onMove,
  disabled,
}: ReorderListProps<Item>) {
  const { t } = useTranslation();
  const motion = useSharedValue<Motion>({ heldId: null, slid: {} });
  // A gesture's own translation leaves out the way to its activation, which a fast pointer makes long.
  const grabbedAt = useSharedValue(0);
  const [heights, setHeights] = useState<PointsById>({});
  // Slides are never reset, since the UI thread could do that a frame apart from the new order. Instead,
  // the render that reorders the rows also offsets each by as much as it has slid.
  const [settled, setSettled] = useState<PointsById>({});
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const [picking, setPicking] = useState<{ name: string; index: number } | null>(null);
  const [announcement, setAnnouncement] = useState('');

  const ids = items.map(({ id }) => id);
  const sizes = ids.map((id) => (heights[id] ?? 0) + GAP);
  const fixed = Boolean(disabled) || ids.length < 2;
  const placeOf = (index: number) => ({ place: index + 1, total: ids.length });

  function move(from: number, to: number) {
    if (fixed || to === from || !ids[to]) return;
    onMove(from, to);
    const news = t('reorder.moved', placeOf(to));
    if (Platform.OS === 'web') setAnnouncement(news);
    else AccessibilityInfo.announceForAccessibility(news);
  }

  function dragOf(id: string, from: number) {
    const slidBy = (shifts: number[]): PointsById => {
      'worklet';
      return Object.fromEntries(ids.map((own, index) => [own, (settled[own] ?? 0) + (shifts[index] ?? 0)]));
    };
    const drop = (to: number, slid: PointsById) => {
      setSettled(slid);
      move(from, to);
      // After the click that a browser sends at the end of a drag, which must not count as a press.
      setTimeout(() => setLiftedId(null));
    };
    return Gesture.Pan()
      .enabled(!fixed)
      .minDistance(4)
      .onBegin(({ absoluteY }) => grabbedAt.set(absoluteY))
      .onStart(() => scheduleOnRN(setLiftedId, id))
      .onUpdate(({ absoluteY }) => {
        const { shifts, travel } = arrangeRows(sizes, from, absoluteY - grabbedAt.get());
        shifts[from] = travel;
        motion.set({ heldId: id, slid: slidBy(shifts) });
      })
      .onEnd(({ absoluteY }, released) => {
        const { shifts, to } = arrangeRows(sizes, from, released ? absoluteY - grabbedAt.get() : 0);
        const slid = slidBy(shifts);
        motion.set({ heldId: null, slid });
        scheduleOnRN(drop, to, slid);
      });
  }

  function gripOf(item: Item, index: number) {
    const name = nameOf(item, index);
    return (
      <ReorderGrip
        name={name}
        drag={dragOf(item.id, index)}
        disabled={fixed}
        onStep={(step) => move(index, index + step)}
        onPress={() => liftedId === null && setPicking({ name, index })}
      />
    );
  }

  return (
    <View>
      <View role="list" style={styles.list}>
        {items.map((item, index) => (
          <SlidingRow
            key={item.id}
            id={item.id}
            motion={motion}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights((known) => ({ ...known, [item.id]: layout.height }))
            }
            style={{ zIndex: item.id === liftedId ? 1 : 0, top: -(settled[item.id] ?? 0) }}
          >
            {renderItem({ item, index, grip: gripOf(item, index), lifted: item.id === liftedId })}
          </SlidingRow>
        ))}
      </View>
      <Text aria-live="polite" style={styles.unseen}>
        {announcement}
      </Text>
      {picking && (
        <PickerSheet
          visible
          searchable={false}
          title={t('reorder.move', { name: picking.name })}
          options={ids.map((_, index) => ({ value: index, label: t('reorder.place', placeOf(index)) }))}
          value={picking.index}
          onSelect={(to) => move(picking.index, to)}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
