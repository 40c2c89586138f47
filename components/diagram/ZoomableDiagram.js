import { findMemberAt } from '@saoek/engine/diagrams/hitTest.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { IconButton } from '../common/Button';
import { INITIAL_CAMERA, panCamera, toDiagramFraction, zoomCamera } from './camera';
import { DiagramControls } from './DiagramControls';
import { DiagramSvg } from './DiagramSvg';

/**
 * Fills its parent with `draw(viewport)`, which the user can pinch and pan. After a zoom the diagram is drawn again at
 * the larger size, so lines keep their width and more labels fit.
 */
export function ZoomableDiagram({ draw, palette = 'light', label, onSelectMember, testID }) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize(useWindowDimensions());
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const [pinchStartZoom, setPinchStartZoom] = useState(null);
  const drawnZoom = pinchStartZoom ?? camera.zoom;
  const diagram = useMemo(
    () => draw({ width: size.width * drawnZoom, height: size.height * drawnZoom }),
    [draw, size, drawnZoom],
  );

  function zoomAt(factor, focus = { x: size.width / 2, y: size.height / 2 }) {
    setCamera((current) => zoomCamera(current, size, factor, focus));
  }

  function selectMemberAt(point) {
    const { x, y } = toDiagramFraction(camera, size, point);
    const memberId = findMemberAt(diagram, { x: x * diagram.width, y: y * diagram.height }, TOUCH_TARGET / 2);
    if (memberId) onSelectMember?.(memberId);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setPinchStartZoom(camera.zoom))
    .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, { x: focalX, y: focalY }))
    .onFinalize(() => setPinchStartZoom(null));
  const pan = Gesture.Pan()
    .runOnJS(true)
    // At zoom 1 panning is disabled, so an enclosing scroll view receives the drag.
    .enabled(camera.zoom > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => setCamera((current) => panCamera(current, size, changeX, changeY)));
  const tap = Gesture.Tap().runOnJS(true).withTestId(`${testID}-tap`).onStart(selectMemberAt);
  const iconColor = palette === 'light' ? colors.text : colors.onNavy;
  const viewBox = [
    camera.x * diagram.width,
    camera.y * diagram.height,
    diagram.width / camera.zoom,
    diagram.height / camera.zoom,
  ];

  return (
    <View style={styles.container} testID={testID} onLayout={onLayout}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
        <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          <DiagramSvg diagram={diagram} palette={palette} size={size} viewBox={viewBox.join(' ')} />
        </View>
      </GestureDetector>
      <DiagramControls palette={palette} style={styles.controls}>
        <IconButton
          icon="remove"
          color={iconColor}
          label={t('zoomOut')}
          disabled={camera.zoom === 1}
          onPress={() => zoomAt(0.5)}
        />
        <IconButton icon="add" color={iconColor} label={t('zoomIn')} onPress={() => zoomAt(2)} />
      </DiagramControls>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  controls: { right: spacing.md },
});
