import { Gesture, PointerType } from 'react-native-gesture-handler';
import type { Controls, Device } from './model/controls';

/** A press that moves less than this is a tap. */
const SLOP = 5;
const HOLD_MS = 280;

const deviceOf = (pointer: PointerType): Device => (pointer === PointerType.MOUSE ? 'mouse' : 'finger');

/** They run on the JavaScript thread, where the candles are: every move fits the price axis to them. */
export function chartGestures(controls: Controls) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('chart-drag')
    .minDistance(SLOP)
    .averageTouches(true)
    .onBegin(({ x, y, pointerType }) => controls.press({ x, y }, deviceOf(pointerType)))
    .onStart(({ x, y, numberOfPointers }) => controls.move({ x, y }, numberOfPointers))
    .onUpdate(({ x, y, numberOfPointers }) => controls.move({ x, y }, numberOfPointers))
    .onFinalize(({ velocityX }, finished) => controls.release(finished ? velocityX / 1000 : null));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => controls.pinch(scaleChange));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('chart-tap')
    .maxDistance(SLOP - 0.01)
    .maxDuration(5_000)
    .onStart(({ x, y, pointerType }) => controls.tap({ x, y }, deviceOf(pointerType)));

  const hold = Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).onStart(controls.hold);

  const hover = Gesture.Hover()
    .runOnJS(true)
    .onUpdate(({ x, y, pointerType }) => pointerType !== PointerType.TOUCH && controls.hover({ x, y }))
    .onFinalize(({ pointerType }) => pointerType !== PointerType.TOUCH && controls.hover(null));

  return Gesture.Simultaneous(drag, pinch, tap, hold, hover);
}
