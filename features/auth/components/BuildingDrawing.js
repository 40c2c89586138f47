import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../../constants/theme';

const WIDTH = 240;
const HEIGHT = 150;
// The window height that the name, the card and the margins need. A short window leaves no room for the drawing.
const RESERVED_HEIGHT = 560;
const MINIMUM_HEIGHT = 60;

const WEB = 'M45 39V50L70 28V50L95 17V50L120 6V50L145 17V50L170 28V50L195 39V50';
const CHORDS = 'M20 50L120 6L220 50Z';
const FOOTINGS = 'M16 112H48V122H16ZM192 112H224V122H192ZM23 122V146M41 122V146M199 122V146M217 122V146';

/** A roof truss on its columns and piles. The first column, which gives the app its name, is highlighted. */
export function BuildingDrawing() {
  const height = Math.min(HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  if (height < MINIMUM_HEIGHT) return null;
  return (
    <View aria-hidden style={{ marginBottom: spacing.md }}>
      <Svg
        width={(height * WIDTH) / HEIGHT}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M2 104H238" stroke={colors.onNavyMuted} strokeWidth={1} strokeDasharray="3 5" />
        <Path d={FOOTINGS} stroke={colors.onNavyMuted} strokeWidth={1.5} />
        <Path d={WEB} stroke={colors.onNavyAccent} strokeWidth={1.5} />
        <Path d="M32 52V111" stroke={colors.warningBorder} strokeWidth={5} strokeLinecap="butt" />
        <Path d="M208 52V111" stroke={colors.onNavy} strokeWidth={3} strokeLinecap="butt" />
        <Path d={CHORDS} stroke={colors.onNavy} strokeWidth={3} />
      </Svg>
    </View>
  );
}
