// Turns the blocks of docs/report.md into fragments `{ html, height, keepsWithNext?, frame? }`, which no page splits.
import { layOutFigures } from './figure';
import { escapeHtml } from './html';
import { BODY_WIDTH, measureHeight, TEXT_STYLES } from './metrics';
import { layOutTable } from './table';

/** The text style of each kind of paragraph, with its padding in pixels. */
export const PARAGRAPH_STYLES = {
  title: { ...TEXT_STYLES.title, top: 0, bottom: 18, left: 0 },
  kicker: { ...TEXT_STYLES.heading, top: 26, bottom: 2, left: 0 },
  chapter: { ...TEXT_STYLES.chapter, top: 0, bottom: 2, left: 0 },
  heading: { ...TEXT_STYLES.heading, top: 14, bottom: 6, left: 0 },
  subheading: { ...TEXT_STYLES.body, top: 4, bottom: 4, left: 0 },
  paragraph: { ...TEXT_STYLES.body, top: 0, bottom: 6, left: 0 },
  note: { ...TEXT_STYLES.table, top: 0, bottom: 6, left: 0 },
  bullet: { ...TEXT_STYLES.body, top: 0, bottom: 3, left: 14 },
};

export function layOutText(styleName, text, properties) {
  const style = PARAGRAPH_STYLES[styleName];
  return {
    html: `<p class="${styleName}">${escapeHtml(text)}</p>`,
    height: measureHeight(text, BODY_WIDTH - style.left, style) + style.top + style.bottom,
    ...properties,
  };
}

/** Lays out `[label, value]` pairs, two to a row. */
function layOutFacts({ title, facts }) {
  const formatFact = ([label, value] = ['', '']) => [label, [{ text: value, isStrong: true }]];
  const rows = Array.from({ length: Math.ceil(facts.length / 2) }, (_, index) => [
    ...formatFact(facts[2 * index]),
    ...formatFact(facts[2 * index + 1]),
  ]);
  return layOutTable({
    columns: [0.27, 0.23, 0.27, 0.23].map((widthFraction) => ({ widthFraction })),
    rows: title ? [{ cells: [title], style: 'group' }, ...rows] : rows,
  });
}

const BLOCK_LAYOUTS = {
  subheading: ({ text }) => [layOutText('subheading', text, { keepsWithNext: true })],
  paragraph: ({ text }) => [layOutText('paragraph', text)],
  note: ({ text }) => [layOutText('note', text, { keepsWithNext: true })],
  bullets: ({ items, isUnsplit }) =>
    items.map((item, index) => layOutText('bullet', item, { keepsWithNext: isUnsplit && index < items.length - 1 })),
  facts: layOutFacts,
  table: layOutTable,
  figures: layOutFigures,
};

export function layOutBlocks(blocks) {
  return blocks.flatMap((block) => BLOCK_LAYOUTS[block.type](block));
}
