import { readPlot } from '@saoek/engine/diagrams/plot.js';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { DiagramFrame } from './DiagramFrame';
import { DiagramSvg } from './DiagramSvg';

// A drag that moves this many pixels sideways reads the plot; a vertical drag scrolls the screen.
const DRAG_THRESHOLD = 6;

/** Draws a plot view with a `cursor`. Tapping or dragging along it calls `onRead` with the values there. */
export function PlotDiagram({ draw, series, height, label, cursor, onRead, testID }) {
  const [{ width }, onLayout] = useLayoutSize(useWindowDimensions());
  const readAt = ({ x }) => onRead(readPlot(series, x, width));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(readAt)
    .withTestId(`${testID}-drag`);

  return (
    <DiagramFrame
      gesture={Gesture.Race(drag, Gesture.Tap().runOnJS(true).onStart(readAt))}
      height={height}
      label={label}
      testID={testID}
      onLayout={onLayout}
    >
      <DiagramSvg diagram={draw({ width, height }, cursor)} />
    </DiagramFrame>
  );
}
