import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { colors, fontFamilies, MAXIMUM_FONT_SCALE, textVariants } from '../../constants/theme';
import { containsThai } from '../../utils/thaiText';

const LINE_HEIGHT_RATIOS = { latin: 1.35, thai: 1.55 };

function getScript(content) {
  return Children.toArray(content).some((child) => typeof child === 'string' && containsThai(child)) ? 'thai' : 'latin';
}

/** Returns the font that can show `content`: Noto Sans Thai if it contains Thai, else Inter. */
export function getFontFamily(content) {
  return fontFamilies[getScript(content)][400];
}

export function Text({ variant = 'body', color = colors.text, weight, align, style, children, ...props }) {
  const { fontSize, weight: variantWeight } = textVariants[variant];
  const script = getScript(children);
  const textStyle = {
    color,
    fontSize,
    fontFamily: fontFamilies[script][weight ?? variantWeight],
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIOS[script]),
    textAlign: align,
    // Inter's tabular set also widens hyphens, so only text without words uses it.
    fontVariant: typeof children === 'string' && !/[A-Za-z]{3}|-/.test(children) ? ['tabular-nums'] : undefined,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={[textStyle, style]} {...props}>
      {children}
    </NativeText>
  );
}
