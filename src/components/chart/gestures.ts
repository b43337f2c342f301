import { Gesture, PointerType, State } from 'react-native-gesture-handler';
import type { Controls } from './model/controls';

/**
 * They run on the JavaScript thread, where the candles are: every move fits the price axis to them. Taps
 * and holds are told apart by the controls, since on the web each further gesture taxes every move.
 */
export function chartGestures(controls: Controls) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('chart-drag')
    .minDistance(0)
    .averageTouches(true)
    .onBegin(({ x, y, pointerType }) =>
      controls.press({ x, y }, pointerType === PointerType.MOUSE ? 'mouse' : 'finger'),
    )
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) =>
      numberOfPointers > 1
        ? controls.moveFingers({ x, y }, { x: changeX, y: changeY })
        : controls.move({ x, y }),
    )
    .onFinalize(({ state, velocityX }) =>
      state === State.CANCELLED ? controls.lose() : controls.release(velocityX / 1000),
    );

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => controls.pinch(scaleChange));

  return Gesture.Simultaneous(drag, pinch);
}
