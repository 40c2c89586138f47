import { sumBy } from '@saoek/engine/utils/numbers.js';
import { containsThai } from '../../../../utils/thaiText';
import { getPlainText, renderContent } from './html';
import { BODY_WIDTH, measureHeight, measureText, TEXT_STYLES } from './metrics';

export const CELL_PADDING = { x: 5, y: 2 };
export const TABLE_MARGIN = 10;

const { fontSize, lineHeight } = TEXT_STYLES.table;
const PADDING_WIDTH = 2 * CELL_PADDING.x;
const BORDER_WIDTH = 1;
const UNSPLIT_ROW_COUNT = 6;

// A longer Thai title is several words, and can wrap between them.
const THAI_TITLE_WIDTH = 4.8 * fontSize;

/** Returns the width that shows a column's cells on one line, and its title on about two. */
function measureColumn({ title = '' }, index, rows) {
  const texts = new Set(rows.map(({ cells }) => (cells.length > 1 ? getPlainText(cells[index]) : '')));
  const titleWidth = Math.max(
    measureText(title, fontSize) / 1.6,
    ...title
      .split(' ')
      .map((word) => Math.min(measureText(word, fontSize), containsThai(word) ? THAI_TITLE_WIDTH : Infinity)),
  );
  return Math.ceil(Math.max(titleWidth, ...[...texts].map((text) => measureText(text, fontSize)))) + PADDING_WIDTH + 1;
}

/** Stretches every column to fill the page, or else narrows only the widest ones. */
function fitWidths(naturalWidths) {
  const totalWidth = sumBy(naturalWidths, (width) => width);
  if (totalWidth <= BODY_WIDTH) return naturalWidths.map((width) => (width * BODY_WIDTH) / totalWidth);
  let availableWidth = BODY_WIDTH;
  let limit = 0;
  for (const [index, width] of [...naturalWidths].sort((first, second) => first - second).entries()) {
    limit = availableWidth / (naturalWidths.length - index);
    if (width > limit) break;
    availableWidth -= width;
  }
  return naturalWidths.map((width) => Math.min(width, limit));
}

function resolveWidths(columns, rows) {
  if (columns[0].widthFraction) return columns.map((column) => column.widthFraction * BODY_WIDTH);
  return fitWidths(columns.map((column, index) => measureColumn(column, index, rows)));
}

/** Returns a function that lays out one cell of a column. It memoises, because a long table repeats most cells. */
function createCellLayout(width, attributes) {
  const layouts = new Map();
  return function layOutCell(content) {
    if (!layouts.has(content)) {
      layouts.set(content, {
        html: `<td${attributes}>${renderContent(content)}</td>`,
        height: measureHeight(getPlainText(content), width - PADDING_WIDTH, TEXT_STYLES.table),
      });
    }
    return layouts.get(content);
  };
}

/** A short table stays whole. No page holds only the first or only the last row, or ends with a group's title. */
function mustKeepWithNext(rows, index) {
  if (index === rows.length - 1) return false;
  return rows.length <= UNSPLIT_ROW_COUNT || rows[index].style === 'group' || index === 0 || index === rows.length - 2;
}

/** Returns one fragment for each row. They share a `frame`, which each page repeats around its rows. */
export function layOutTable({ columns, rows: sourceRows }) {
  const rows = sourceRows.map((row) => (Array.isArray(row) ? { cells: row } : row));
  const widths = resolveWidths(columns, rows);
  const cellLayouts = columns.map(({ isNumeric }, index) =>
    createCellLayout(widths[index], isNumeric ? ' class="number"' : ''),
  );
  const spanningLayouts = [createCellLayout(BODY_WIDTH, ` colspan="${columns.length}"`)];

  function layOutRow({ cells, style }) {
    const layouts = cells.length === 1 ? spanningLayouts : cellLayouts;
    let html = style ? `<tr class="${style}">` : '<tr>';
    let height = lineHeight;
    cells.forEach((content, index) => {
      const cell = layouts[index](content);
      html += cell.html;
      height = Math.max(height, cell.height);
    });
    return { html: `${html}</tr>`, height: height + 2 * CELL_PADDING.y + BORDER_WIDTH };
  }

  const header = columns[0].title === undefined ? null : layOutRow({ cells: columns.map((column) => column.title) });
  const columnTags = widths.map((width) => `<col style="width:${width.toFixed(2)}px">`).join('');
  const frame = {
    opening: `<table><colgroup>${columnTags}</colgroup>${header ? `<thead>${header.html}</thead>` : ''}<tbody>`,
    closing: '</tbody></table>',
    height: (header?.height ?? 0) + TABLE_MARGIN + BORDER_WIDTH,
  };
  return rows.map((row, index) => ({ ...layOutRow(row), frame, keepsWithNext: mustKeepWithNext(rows, index) }));
}
