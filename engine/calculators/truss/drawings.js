import { createCanvas } from '../../diagrams/canvas.js';
import { drawRatioDiagram, getFrameBounds } from '../../diagrams/frameDiagrams.js';
import { formatFixed } from '../../utils/format.js';
import { interpolate } from '../../utils/numbers.js';
import { createTrussGeometry } from './geometry.js';

const LOAD_ARROW_LENGTH = 18;
const MINIMUM_ARROW_SPACING = 14;
const MINIMUM_JOINT_SPACING = 14;

/** Returns the outline that the frame diagrams draw. */
export function createTrussOutline({ nodes, members, supportNodes }) {
  return {
    nodes,
    members: members.map(({ id, startNode, endNode, isChord }) => ({ id, startNode, endNode, isPrimary: isChord })),
    supports: [
      { node: supportNodes[0], type: 'pin' },
      { node: supportNodes[1], type: 'roller' },
    ],
  };
}

function drawPurlinArrows(canvas, { nodes, members, purlinBays }) {
  const topChord = members.filter((member) => member.groupId === 'topChord');
  const positions = [purlinBays[0].startX, ...purlinBays.map((bay) => bay.endX)];
  const pixelSpacing = (canvas.scale * (positions.at(-1) - positions[0])) / purlinBays.length;
  const stride = Math.ceil(MINIMUM_ARROW_SPACING / pixelSpacing);
  const middleIndex = Math.floor(positions.length / 2);
  positions.forEach((x, index) => {
    if ((index - middleIndex) % stride !== 0) return;
    const member = topChord.find(({ endNode }) => nodes[endNode].x >= x) ?? topChord.at(-1);
    const [start, end] = [nodes[member.startNode], nodes[member.endNode]];
    const tip = canvas.project({ x, y: interpolate(start.y, end.y, (x - start.x) / (end.x - start.x)) });
    canvas.addArrow({ x: tip.x, y: tip.y - 4 - LOAD_ARROW_LENGTH }, { x: tip.x, y: tip.y - 4 }, 'load');
  });
}

/** Draws the dimensioned elevation, with an arrow at the purlins. */
export function drawTrussPreview(inputs, viewport) {
  const geometry = createTrussGeometry(inputs);
  const outline = createTrussOutline(geometry);
  const bounds = getFrameBounds(outline.nodes);
  const canvas = createCanvas(viewport, bounds, { top: 32, right: 44, bottom: 46, left: 16 });
  const points = outline.nodes.map(canvas.project);
  for (const { startNode, endNode, isPrimary } of [...outline.members].reverse()) {
    canvas.addLine([points[startNode], points[endNode]], isPrimary ? 'member' : 'secondaryMember');
  }
  if ((canvas.scale * inputs.span) / inputs.panelCount >= MINIMUM_JOINT_SPACING) {
    for (const point of points) canvas.addCircle(point, 2.5, 'joint');
  }
  for (const { node, type } of outline.supports) canvas.addSupport(points[node], type);
  drawPurlinArrows(canvas, geometry);

  const left = canvas.project({ x: 0, y: bounds.bottom });
  const right = canvas.project({ x: inputs.span, y: bounds.bottom });
  canvas.addDimension(
    { x: left.x, y: left.y + 32 },
    { x: right.x, y: left.y + 32 },
    `${formatFixed(inputs.span, 2)} m`,
  );
  const top = canvas.project({ x: bounds.right, y: bounds.top });
  const supportLevel = canvas.project({ x: 0, y: 0 }).y;
  canvas.addDimension({ x: top.x + 22, y: top.y }, { x: top.x + 22, y: supportLevel }, formatFixed(bounds.top, 2));
  return canvas.toDiagram();
}

export function drawTrussRatios(result, viewport) {
  return drawRatioDiagram(createTrussOutline(createTrussGeometry(result.inputs)), result.checks, viewport);
}
