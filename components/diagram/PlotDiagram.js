import { readPlot } from '@saoek/engine/diagrams/plot.js';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { DiagramSvg } from './DiagramSvg';

// A drag that moves this many pixels sideways reads the plot; a vertical drag scrolls the screen.
const DRAG_THRESHOLD = 6;

/** Draws a plot view with a `cursor`. Tapping or dragging along it calls `onRead` with the values there. */
export function PlotDiagram({ draw, series, height, label, cursor, onRead, testID }) {
  const window = useWindowDimensions();
  const [{ width }, onLayout] = useLayoutSize({ width: window.width });
  const readAt = ({ x }) => onRead(readPlot(series, x, width));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(readAt)
    .withTestId(`${testID}-drag`);

  return (
    <GestureDetector gesture={Gesture.Race(drag, Gesture.Tap().runOnJS(true).onStart(readAt))} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        collapsable={false}
        onLayout={onLayout}
        style={{ height, overflow: 'hidden' }}
      >
        <DiagramSvg diagram={draw({ width, height }, cursor)} />
      </View>
    </GestureDetector>
  );
}
