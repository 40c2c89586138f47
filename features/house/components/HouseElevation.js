import { ROOF_COLORS, WALL_COLORS } from '@saoek/engine/house/parameters.js';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../constants/theme';

const GROUND_Y = 54;
const STOREY_HEIGHT = 12;
const GLASS_COLOR = '#8FC1E0';

// Paths from the top of the wall, which runs from x = 18 to 62.
const ROOF_SHAPES = {
  gable: { wall: 'M18 1V-1L40 -13L62 -1V1Z', roof: 'M12 0L40 -16L68 0L66 3L40 -11.5L14 3Z' },
  hip: { wall: '', roof: 'M11 1L30 -12H50L69 1Z' },
  monoPitch: { wall: 'M18 1V-10L62 -1V1Z', roof: 'M12 -14L68 -2.5V1L12 -10.5Z' },
  flat: { wall: '', roof: 'M13 -4H67V1H13Z' },
};

/** A small front view of a house, which covers its parent. */
export function HouseElevation({ storeys, roofType, wallColor, roofColor }) {
  const wallTop = GROUND_Y - storeys * STOREY_HEIGHT - 2;
  const windows = Array.from({ length: storeys }, (_, storey) =>
    (storey === 0 ? [23, 49] : [23, 36, 49]).map((x) => `M${x} ${GROUND_Y - 10 - storey * STOREY_HEIGHT}h8v6h-8Z`),
  );
  const wallStyle = { fill: WALL_COLORS[wallColor], stroke: colors.textMuted, strokeWidth: 0.5 };
  return (
    <Svg width="100%" height="100%" viewBox="0 -3 80 62" aria-hidden>
      <Path d={`M18 ${GROUND_Y}V${wallTop}H62V${GROUND_Y}Z`} {...wallStyle} />
      <G transform={`translate(0 ${wallTop})`}>
        {ROOF_SHAPES[roofType].wall !== '' && <Path d={ROOF_SHAPES[roofType].wall} fill={wallStyle.fill} />}
        <Path d={ROOF_SHAPES[roofType].roof} fill={ROOF_COLORS[roofColor]} />
      </G>
      <Path d={windows.flat().join('')} fill={GLASS_COLOR} stroke={colors.navyButton} strokeWidth={0.6} />
      <Rect x={36.5} y={GROUND_Y - 10} width={7} height={10} fill={ROOF_COLORS.brown} />
      <Rect x={8} y={GROUND_Y} width={64} height={1.6} rx={0.8} fill={colors.fieldBorder} />
    </Svg>
  );
}
