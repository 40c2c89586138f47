import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

const GRID_SIZE = 16;

function traceGrid(width, height) {
  let path = '';
  for (let x = GRID_SIZE; x < width; x += GRID_SIZE) path += `M${x} 0V${height}`;
  for (let y = GRID_SIZE; y < height; y += GRID_SIZE) path += `M0 ${y}H${width}`;
  return path;
}

/** A navy surface with the blueprint grid behind its children. */
export function Blueprint({ style, children, ...props }) {
  const { width, height } = useWindowDimensions();
  return (
    <View style={[styles.surface, style]} {...props}>
      <View aria-hidden style={styles.grid}>
        <Svg width={width} height={height}>
          <Path d={traceGrid(width, height)} stroke={colors.navyGrid} strokeWidth={1} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.navy, overflow: 'hidden' },
  grid: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
