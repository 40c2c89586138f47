import { findMemberAt } from '@saoek/engine/diagrams/hitTest.js';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { DiagramSvg } from './DiagramSvg';

/** Draws `draw(viewport)` across the available width. Tapping near a member calls `onSelectMember(memberId)`. */
export function FittedDiagram({ draw, height, palette, label, onSelectMember, testID }) {
  const window = useWindowDimensions();
  const [{ width }, onLayout] = useLayoutSize({ width: window.width });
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
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        collapsable={false}
        onLayout={onLayout}
        style={{ height, overflow: 'hidden' }}
      >
        <DiagramSvg diagram={diagram} palette={palette} />
      </View>
    </GestureDetector>
  );
}
