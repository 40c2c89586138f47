import { containsThai } from '../../../../utils/thaiText';

// Pages are laid out in code, because the phones' print engines repeat no header and number no page. All lengths are
// CSS pixels. A height is an upper bound, so a page can end short and never overflows.

export const PAGE = { width: 793, height: 1100, sideMargin: 56, bodyTop: 74, bodyHeight: 950 };
export const BODY_WIDTH = PAGE.width - 2 * PAGE.sideMargin;

// Each line height leaves room for stacked Thai marks.
export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 42 },
  chapter: { fontSize: 20, lineHeight: 30 },
  heading: { fontSize: 15, lineHeight: 24 },
  body: { fontSize: 11.5, lineHeight: 18 },
  table: { fontSize: 10, lineHeight: 15 },
};

// Upper bounds of the advance widths in the semibold fonts, as fractions of the font size. The first match applies.
const CHARACTER_WIDTHS = [
  [/[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/, 0],
  [/[ijlI.,:;'·| ]/, 0.3],
  [/[frt()/!าเไใโๆะ]/, 0.42],
  [/[mwMW@%ฌญฒณฬฟฝพ]/, 1.02],
  [/[a-z]/, 0.61],
  [/[0-9+−=×\u0e00-\u0e7f]/, 0.66],
  [/[\u0020-\u22ff]/, 0.76],
];
const FALLBACK_WIDTH = 1.3;

// Thai has no spaces between words, so a line can end up to a word short.
const THAI_WORD_WIDTH = 3;

const widthsByCharacter = new Map();

function getCharacterWidth(character) {
  if (!widthsByCharacter.has(character)) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthsByCharacter.set(character, match ? match[1] : FALLBACK_WIDTH);
  }
  return widthsByCharacter.get(character);
}

export function measureText(text, fontSize) {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

/** Returns how many lines `text` needs at most when it wraps at `lineWidth`. */
function countLines(text, lineWidth, fontSize) {
  if (measureText(text, fontSize) <= lineWidth) return 1;
  const spaceWidth = measureText(' ', fontSize);
  const brokenLineWidth = Math.max(lineWidth / 2, lineWidth - THAI_WORD_WIDTH * fontSize);
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = measureText(word, fontSize);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth && !containsThai(word)) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    for (; usedWidth > lineWidth; usedWidth -= brokenLineWidth) lineCount += 1;
    usedWidth += spaceWidth;
  }
  return lineCount;
}

export function measureHeight(text, lineWidth, { fontSize, lineHeight }) {
  return countLines(text, lineWidth, fontSize) * lineHeight;
}
