import { getSectionOutline } from '../sections/library.js';
import { createCanvas } from './canvas.js';
import { getFrameBounds } from './frameDiagrams.js';

const PADDING = { top: 3, right: 3, bottom: 3, left: 3 };

/** Draws the cross-section of a library section, scaled to fill `viewport`. */
export function drawSection(sectionId, viewport) {
  const rings = getSectionOutline(sectionId).map((ring) => ring.map(([x, y]) => ({ x, y })));
  const canvas = createCanvas(viewport, getFrameBounds(rings.flat()), PADDING);
  for (const ring of rings) canvas.addLine([...ring, ring[0]].map(canvas.project), 'section');
  return canvas.toDiagram();
}
