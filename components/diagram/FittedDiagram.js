import { findMemberAt } from '@saoek/engine/diagrams/hitTest.js';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { DiagramFrame } from './DiagramFrame';
import { DiagramSvg } from './DiagramSvg';

/** Draws `draw(viewport)` across the available width. Tapping near a member calls `onSelectMember(memberId)`. */
export function FittedDiagram({ draw, height, palette, label, onSelectMember, testID }) {
  const [{ width }, onLayout] = useLayoutSize(useWindowDimensions());
  const diagram = useMemo(() => draw({ width, height }), [draw, width, height]);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`${testID}-tap`)
    .enabled(Boolean(onSelectMember))
    .onStart((point) => {
      const memberId = findMemberAt(diagram, point, TOUCH_TARGET / 2);
      if (memberId) onSelectMember(memberId);
    });

  return (
    <DiagramFrame gesture={tap} height={height} label={label} testID={testID} onLayout={onLayout}>
      <DiagramSvg diagram={diagram} palette={palette} />
    </DiagramFrame>
  );
}
