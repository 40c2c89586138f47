import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

// Line drawings on a 48 × 36 grid. `body` is tinted and `lines` are drawn over it.
const DRAWINGS = {
  truss: { body: 'M3 27L24 10L45 27Z', lines: 'M24 10V27M13.5 18.5V27L24 10L34.5 27V18.5' },
  peb: { body: 'M7 31V13L24 6L41 13V31H39.5L36.5 15.5L24 9L11.5 15.5L8.5 31Z', lines: 'M4 31H12M36 31H44' },
  cellular: {
    body: 'M3 10H45V26H3Z',
    lines: 'M8 18a4 4 0 1 0 8 0a4 4 0 1 0-8 0M20 18a4 4 0 1 0 8 0a4 4 0 1 0-8 0M32 18a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  },
  simple: { body: 'M5 17L16 9L32 5L43 13L27 17Z', lines: 'M16 9L27 17M7 17V31M26 17V31M41 13.5V27' },
  foundation: { body: 'M20 4H28V16H39V23H9V16H20Z', lines: 'M14 23V33M24 23V33M34 23V33' },
  boq: { body: 'M12 3H36V33H12Z', lines: 'M17 10H31M17 16H31M17 22H24M26 27.5H31' },
  house: { body: 'M11 16L24 5L37 16V32H11Z', lines: 'M6 20.2L24 5L42 20.2M20 32V22H28V32' },
};

export function ToolIcon({ tool, width = 40 }) {
  const { body, lines } = DRAWINGS[tool];
  return (
    <Svg
      width={width}
      height={0.75 * width}
      viewBox="0 0 48 36"
      stroke={colors.primary}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={body} fill={colors.primaryTint} />
      <Path d={lines} fill="none" />
    </Svg>
  );
}
