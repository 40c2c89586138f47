import { getLabelBox, LABEL_BASELINE_OFFSET } from '@saoek/engine/diagrams/canvas.js';
import { diagramPalettes } from '../../../../constants/diagramPalettes';
import { escapeHtml } from './html';
import { BODY_WIDTH, measureHeight, TEXT_STYLES } from './metrics';

export const FIGURE_MARGIN = 10;

// A diagram is drawn larger than it is printed, so that it keeps more labels.
const SCALE = 0.8;
const HALF_WIDTH = Math.floor(BODY_WIDTH / 2) - 8;
const CROP_MARGIN = 6;
const STRIP_OVERLAP = 60;

export const VIEWPORTS = {
  structure: { width: Math.floor(BODY_WIDTH / SCALE), height: 330 },
  plot: { width: Math.floor(BODY_WIDTH / SCALE), height: 170 },
  halfPlot: { width: Math.floor(HALF_WIDTH / SCALE), height: 140 },
};

/** Returns the viewport of a structure that is printed in `stripCount` strips, which overlap by a label's width. */
export function getStripViewport(stripCount) {
  const { width, height } = VIEWPORTS.structure;
  return { width: width + (stripCount - 1) * (width - STRIP_OVERLAP), height };
}

// Roles that differ only by colour on the screen differ by line weight or dash on paper.
const PRINT_OVERRIDES = {
  pass: { width: 1.4 },
  passThin: { width: 1 },
  warning: { width: 3.6 },
  warningThin: { width: 3 },
  fail: { width: 4, dash: '7 4' },
  failThin: { width: 3, dash: '7 4' },
  warningHairline: { width: 2 },
  failHairline: { width: 2, dash: '7 4' },
  passSolid: { fill: '#FFFFFF' },
  warningSolid: { fill: '#B8B8B8' },
  passFooting: { width: 1 },
  warningFooting: { width: 2.4 },
  failFooting: { width: 2.4, dash: '5 3' },
  tension: { width: 1.2 },
  tensionThin: { width: 1 },
  compression: { width: 3.6 },
  compressionThin: { width: 3 },
  guide: { color: '#8793A5' },
};

/** Returns the CSS of every diagram role. */
export function renderRoleStyles() {
  return Object.entries(diagramPalettes.light)
    .map(([role, style]) => {
      const { color, width, dash = 'none', fill = 'none' } = { ...style, ...PRINT_OVERRIDES[role] };
      return `svg .${role}{stroke:${color};stroke-width:${width};stroke-dasharray:${dash};fill:${fill}}`;
    })
    .join('');
}

function formatPoint({ x, y }) {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function renderPrimitive({ type, role, points, x, y, radius, text }) {
  if (type === 'text') {
    const label = `x="${x.toFixed(1)}" y="${(y + LABEL_BASELINE_OFFSET).toFixed(1)}">${escapeHtml(text)}</text>`;
    return `<text class="halo" ${label}<text ${label}`;
  }
  if (type === 'circle') return `<circle class="${role}" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius}"/>`;
  return `<${type === 'line' ? 'polyline' : 'polygon'} class="${role}" points="${points.map(formatPoint).join(' ')}"/>`;
}

function listExtremePoints(primitive) {
  const { type, points, x, y, radius } = primitive;
  if (points) return points;
  const { left, right, top, bottom } =
    type === 'text'
      ? getLabelBox(primitive)
      : { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius };
  return [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
}

/** Returns the part of the viewport that has content. */
function findCropBox({ width, height, primitives }) {
  let [left, top, right, bottom] = [width / 2, height / 2, width / 2, height / 2];
  for (const { x, y } of primitives.flatMap(listExtremePoints)) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return {
    x: Math.floor(left - CROP_MARGIN),
    y: Math.floor(top - CROP_MARGIN),
    width: Math.ceil(right - left + 2 * CROP_MARGIN),
    height: Math.ceil(bottom - top + 2 * CROP_MARGIN),
  };
}

/** Cuts a diagram that is wider than the page into overlapping strips, each with the primitives that reach into it. */
function cutIntoStrips(diagram) {
  const box = findCropBox(diagram);
  const stripWidth = VIEWPORTS.structure.width;
  if (diagram.width <= stripWidth || box.width <= stripWidth) return [{ box, primitives: diagram.primitives }];
  const stripCount = Math.ceil(box.width / stripWidth);
  return Array.from({ length: stripCount }, (_, index) => {
    const x = box.x + Math.round((index * (box.width - stripWidth)) / (stripCount - 1));
    const primitives = diagram.primitives.filter((primitive) => {
      const points = listExtremePoints(primitive);
      const isLabelCut = primitive.type === 'text' && (points[0].x < x || points[1].x > x + stripWidth);
      return !isLabelCut && points.some((point) => point.x >= x) && points.some((point) => point.x <= x + stripWidth);
    });
    return { box: { ...findCropBox({ ...diagram, primitives }), x, width: stripWidth }, primitives };
  });
}

function layOutStrip(title, caption, { box, primitives }) {
  const isHalfWidth = Boolean(title) && (box.width - 2 * CROP_MARGIN) * SCALE <= HALF_WIDTH;
  const figureWidth = isHalfWidth ? HALF_WIDTH : BODY_WIDTH;
  const scale = Math.min(SCALE, figureWidth / box.width);
  const height = Math.ceil(box.height * scale);
  const size = `width="${Math.floor(box.width * scale)}" height="${height}"`;
  const svg = `<svg ${size} viewBox="${box.x} ${box.y} ${box.width} ${box.height}">${primitives.map(renderPrimitive).join('')}</svg>`;
  const label = title ? `<figcaption><b>${escapeHtml(title)}</b>${escapeHtml(caption)}</figcaption>` : '';
  return {
    html: `<figure style="width:${figureWidth}px">${label}${svg}</figure>`,
    height: height + (title ? measureHeight(title + caption, figureWidth, TEXT_STYLES.table) : 0),
    isHalfWidth,
  };
}

function layOutFigure({ title, caption, diagram }) {
  const strips = cutIntoStrips(diagram);
  return strips.map((strip, index) => {
    const stripTitle = strips.length > 1 ? `${title} (${index + 1}/${strips.length})` : title;
    return layOutStrip(stripTitle, caption ? ` · ${caption}` : '', strip);
  });
}

/** Returns one fragment for each row of figures. Two narrow figures share a row. */
export function layOutFigures({ figures }) {
  const rows = [];
  for (const figure of figures.flatMap(layOutFigure)) {
    const lastRow = rows.at(-1);
    if (figure.isHalfWidth && lastRow?.length === 1 && lastRow[0].isHalfWidth) lastRow.push(figure);
    else rows.push([figure]);
  }
  return rows.map((row) => ({
    html: `<div class="figures">${row.map((figure) => figure.html).join('')}</div>`,
    height: Math.max(...row.map((figure) => figure.height)) + FIGURE_MARGIN,
  }));
}
