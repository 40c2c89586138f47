import { layOutBlocks, layOutText } from './blocks';
import { escapeHtml } from './html';
import { BODY_WIDTH, measureHeight, TEXT_STYLES } from './metrics';

export const COVER = { labelWidth: 120, rowPadding: 6, markWidth: 136, boxPadding: 12, boxMargin: 14 };
export const SIGNATURE_HEIGHT = 230;

const BRAND_HEIGHT = 64;
const BOX_BORDER_WIDTH = 3;

function layOutBrand(t) {
  const html = `<div class="brand" style="height:${BRAND_HEIGHT}px"><b>${escapeHtml(t('appName'))}</b>${escapeHtml(t('tagline'))}</div>`;
  return { html, height: BRAND_HEIGHT };
}

function layOutCoverFact([label, value]) {
  return {
    html: `<div class="cover-fact"><span>${escapeHtml(label)}</span><div>${escapeHtml(value)}</div></div>`,
    height: measureHeight(value, BODY_WIDTH - COVER.labelWidth, TEXT_STYLES.heading) + 2 * COVER.rowPadding + 1,
  };
}

/** A chapter that checks nothing has no `pass`, and shows its `mark` instead. */
function layOutVerdict(t, { pass, mark, title, detail }) {
  const status = { true: 'pass', false: 'fail' }[pass];
  const textWidth = BODY_WIDTH - COVER.markWidth - 2 * (COVER.boxPadding + BOX_BORDER_WIDTH);
  const markText = status ? t(`verdict.${status}`) : mark;
  const textHeight =
    measureHeight(title, textWidth, TEXT_STYLES.body) + measureHeight(detail, textWidth, TEXT_STYLES.body);
  const markHeight = measureHeight(markText, COVER.markWidth, TEXT_STYLES.chapter);
  return {
    html: `<div class="verdict ${status ?? ''}"><span>${escapeHtml(markText)}</span><div><b>${escapeHtml(title)}</b><br>${escapeHtml(detail)}</div></div>`,
    height: Math.max(textHeight, markHeight) + 2 * (COVER.boxPadding + BOX_BORDER_WIDTH) + COVER.boxMargin,
  };
}

export function layOutCover(t, { title, projectName, facts, chapters }) {
  const diagram = chapters.find((chapter) => chapter.coverDiagram)?.coverDiagram;
  const verdicts = chapters.map(({ name, verdict }) =>
    chapters.length > 1 ? { ...verdict, title: `${name}: ${verdict.title}` } : verdict,
  );
  return [
    layOutBrand(t),
    layOutText('kicker', title),
    layOutText('title', projectName),
    ...facts.map(layOutCoverFact),
    ...verdicts.map((verdict) => layOutVerdict(t, verdict)),
    { html: '<div style="height:28px"></div>', height: 28, keepsWithNext: Boolean(diagram) },
    ...layOutBlocks(diagram ? [{ type: 'figures', figures: [{ diagram }] }] : []),
  ];
}

/** The signature, name, licence number and date are blank lines, for the designer and for the checker. */
export function layOutSignatures(t) {
  const lines = ['signature', 'name', 'licence', 'date']
    .map((key) => `<div class="blank">${escapeHtml(t(`signature.${key}`))}<i></i></div>`)
    .join('');
  const boxes = ['designer', 'checker'].map(
    (role) => `<div><b>${escapeHtml(t(`signature.${role}`))}</b>${lines}</div>`,
  );
  return [
    layOutText('paragraph', t('signature.statement'), { keepsWithNext: true }),
    { html: `<div class="signatures">${boxes.join('')}</div>`, height: SIGNATURE_HEIGHT },
  ];
}
