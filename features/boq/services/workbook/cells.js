// Cell objects of xlsx-js-style. Text is always typed as text, so a leading "=" never makes a formula.
import { colors } from '../../../../constants/theme';

const toRgb = (color) => ({ rgb: color.slice(1) });
const LINE = { style: 'thin', color: toRgb(colors.fieldBorder) };

// Tahoma has Thai glyphs, and comes with Excel on Windows and macOS.
const FONT = { name: 'Tahoma', sz: 10 };
const BOLD_FONT = { ...FONT, bold: true };
const BODY = {
  font: FONT,
  border: { top: LINE, right: LINE, bottom: LINE, left: LINE },
  alignment: { vertical: 'top', wrapText: true },
};
const STRONG = { ...BODY, font: BOLD_FONT, fill: { fgColor: toRgb(colors.tableHeader) } };

export const STYLES = {
  title: { font: { ...BOLD_FONT, sz: 14 } },
  plain: { font: FONT },
  paragraph: { font: FONT, alignment: BODY.alignment },
  body: BODY,
  strong: STRONG,
  heading: { ...STRONG, alignment: { horizontal: 'center', vertical: 'center', wrapText: true } },
};

const MONEY_FORMAT = '#,##0.00';
export const FACTOR_FORMAT = '0.0000';

export function createText(text = '', style = STYLES.body) {
  return { t: 's', v: text, s: style };
}

/** A null `value` gives an empty cell, which formulas read as zero. */
export function createNumber(value, style = STYLES.body, format = MONEY_FORMAT) {
  return { ...(value === null ? { t: 's', v: '' } : { t: 'n', v: value }), z: format, s: style };
}

/** `value` is the cached result, for viewers that do not calculate. */
export function createFormula(formula, value, style, format) {
  return { ...createNumber(value, style, format), f: formula };
}

export function createHeadingRows(t, title, { project, dateText }) {
  const details = [
    ['project', project.name],
    ['site', project.site],
    ['owner', project.owner],
    ['date', dateText],
  ];
  return [
    [createText(title, STYLES.title)],
    ...details.map(([name, text]) => [createText(`${t(`form.${name}`)}: ${text}`, STYLES.plain)]),
    [],
  ];
}
