import { PICTURE_ASPECT_RATIO } from '@saoek/engine/house/sketch.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../../components/common/Button';
import { colors, radii, spacing } from '../../../constants/theme';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Centres the picture `children` in its parent, where the user can pinch, pan and double-tap it. */
export function ZoomablePicture({ children }) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize(useWindowDimensions());
  const pictureWidth = Math.min(size.width, size.height * PICTURE_ASPECT_RATIO);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the picture's edges from moving inside the viewport. */
  function constrainView({ scale, x, y }) {
    'worklet';
    const limitX = Math.max(0, (pictureWidth * scale - size.width) / 2);
    const limitY = Math.max(0, ((pictureWidth / PICTURE_ASPECT_RATIO) * scale - size.height) / 2);
    return { scale, x: clamp(x, -limitX, limitX), y: clamp(y, -limitY, limitY) };
  }

  /** Returns the view after zooming by `factor` about the viewport pixel `focus`. */
  function zoomView(factor, focus) {
    'worklet';
    const { scale, x, y } = view.get();
    const change = clamp(scale * factor, 1, MAXIMUM_SCALE) / scale;
    const focusX = focus.x - size.width / 2;
    const focusY = focus.y - size.height / 2;
    return constrainView({
      scale: scale * change,
      x: focusX + (x - focusX) * change,
      y: focusY + (y - focusY) * change,
    });
  }

  const zoomAtCenter = (factor) => view.set(withTiming(zoomView(factor, { x: size.width / 2, y: size.height / 2 })));
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    view.set(zoomView(scaleChange, { x: focalX, y: focalY }));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(constrainView({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((point) => {
      view.set(withTiming(zoomView(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, point)));
    });
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.container} onLayout={onLayout}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[{ width: pictureWidth }, transformStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton icon="remove" color={colors.onNavy} label={t('zoomOut')} onPress={() => zoomAtCenter(0.5)} />
        <IconButton icon="add" color={colors.onNavy} label={t('zoomIn')} onPress={() => zoomAtCenter(2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.navyPanel,
  },
});
