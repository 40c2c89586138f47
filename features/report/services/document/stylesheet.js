import { LABEL_FONT_SIZE } from '@saoek/engine/diagrams/canvas.js';
import { colors } from '../../../../constants/theme';
import { PARAGRAPH_STYLES } from './blocks';
import { COVER, SIGNATURE_HEIGHT } from './cover';
import { FIGURE_MARGIN, renderRoleStyles } from './figure';
import { BODY_WIDTH, PAGE, TEXT_STYLES } from './metrics';
import { CELL_PADDING, TABLE_MARGIN } from './table';

function renderFont({ fontSize, lineHeight }) {
  return `font-size:${fontSize}px;line-height:${lineHeight}px`;
}

/** With `swap`, a print that starts before a font is decoded shows the system's font instead of nothing. */
function renderFontFace({ family, weight, base64 }) {
  return `@font-face{font-family:'${family}';font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;
}

function renderParagraphStyle([name, { top, bottom, left, ...font }]) {
  return `p.${name}{${renderFont(font)};padding:${top}px 0 ${bottom}px ${left}px}`;
}

// Nothing depends on a background colour, which a print engine may drop.
const RULES = `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{width:${PAGE.width}px;color:${colors.text};${renderFont(TEXT_STYLES.body)};word-wrap:break-word;
  font-family:'Report Latin','Report Thai',Thonburi,'Noto Sans Thai',sans-serif;font-variant-ligatures:none}
b,thead,.group,.total,tr.fail,.title,.chapter,.heading,.subheading{font-weight:600}
sub,sup{font-size:75%;line-height:0}
.page{position:relative;height:${PAGE.height}px;background:#fff;page-break-inside:avoid}
.page+.page{page-break-before:always}
@media screen{html{background:${colors.border}}.page{margin-bottom:18px}}
header,main,footer{position:absolute;left:${PAGE.sideMargin}px;width:${BODY_WIDTH}px}
header,footer{display:flex;justify-content:space-between;font-size:9px;line-height:14px;color:${colors.textSecondary}}
header{bottom:${PAGE.height - PAGE.bodyTop + 12}px;align-items:flex-end;padding-bottom:4px;border-bottom:1px solid ${colors.fieldBorder}}
footer{top:${PAGE.bodyTop + PAGE.bodyHeight + 16}px;padding-top:5px;border-top:1px solid ${colors.fieldBorder}}
header>:first-child,footer>:first-child{min-width:0}
header>:last-child,footer>:last-child{flex:none;padding-left:24px;text-align:right}
main{top:${PAGE.bodyTop}px;height:${PAGE.bodyHeight}px}
.kicker{color:${colors.primary};font-weight:600}
.note{color:${colors.textSecondary}}
.bullet:before{content:'•';float:left;margin-left:-12px}
table{width:${BODY_WIDTH}px;table-layout:fixed;border-spacing:0;margin-bottom:${TABLE_MARGIN}px;${renderFont(TEXT_STYLES.table)};border-top:1px solid ${colors.textSecondary}}
td{padding:${CELL_PADDING.y}px ${CELL_PADDING.x}px;vertical-align:top;border-bottom:1px solid ${colors.border}}
thead td{vertical-align:bottom;background:${colors.tableHeader};border-color:${colors.textSecondary}}
.number{padding-left:0;padding-right:${2 * CELL_PADDING.x}px;text-align:right;font-variant-numeric:tabular-nums}
.group td{background:${colors.alternateRow}}
.total td{border-color:${colors.textSecondary}}
tr.fail td{color:${colors.fail};background:${colors.failTint}}
.figures{display:flex;justify-content:space-between;margin-bottom:${FIGURE_MARGIN}px}
figcaption{${renderFont(TEXT_STYLES.table)}}
svg{display:block;margin:0 auto;stroke-linejoin:round}
svg text{font-size:${LABEL_FONT_SIZE}px;text-anchor:middle;fill:${colors.text}}
svg polyline{fill:none!important}
svg .halo{fill:#fff;stroke:#fff;stroke-width:5}
.brand{display:flex;justify-content:space-between;align-items:center;color:${colors.textSecondary};border-bottom:3px solid ${colors.navy}}
.brand b{${renderFont(TEXT_STYLES.chapter)};color:${colors.navy}}
.cover-fact{display:flex;padding:${COVER.rowPadding}px 0;${renderFont(TEXT_STYLES.heading)};border-bottom:1px solid ${colors.border}}
.cover-fact span{flex:none;width:${COVER.labelWidth}px;color:${colors.textSecondary}}
.cover-fact div,.verdict div{min-width:0}
.verdict{display:flex;align-items:center;margin-top:${COVER.boxMargin}px;padding:${COVER.boxPadding}px;border:1px solid ${colors.textSecondary};border-radius:6px}
.verdict span{flex:none;width:${COVER.markWidth}px;${renderFont(TEXT_STYLES.chapter)};font-weight:600}
.verdict.pass{border-color:${colors.pass}}
.verdict.pass span{color:${colors.pass}}
.verdict.fail{border:3px solid ${colors.fail};background:${colors.failTint}}
.verdict.fail span,header b{color:${colors.fail}}
.signatures{display:flex;justify-content:space-between;height:${SIGNATURE_HEIGHT}px;padding-top:6px}
.signatures>div{width:48.5%;padding:12px 16px;border:1px solid ${colors.textSecondary};border-radius:6px}
.blank{display:flex;align-items:flex-end;height:42px}
.blank i{flex:1;margin:0 0 4px 8px;border-bottom:1px solid ${colors.textSecondary}}`;

/** `fonts` is `[{ family, weight, base64 }]`. */
export function renderStylesheet(fonts) {
  const paragraphStyles = Object.entries(PARAGRAPH_STYLES).map(renderParagraphStyle);
  return [...fonts.map(renderFontFace), RULES, ...paragraphStyles, renderRoleStyles()].join('');
}
