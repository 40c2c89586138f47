import { MINIMUM_OVERHANG } from '../../analysis/frameModel.js';
import { createRange, toRadians } from '../../utils/numbers.js';
import { createPurlinBays } from '../purlins/purlinLoads.js';
import { WEB_PATTERNS } from './webPatterns.js';

const ID_PREFIXES = { topChord: 'T', bottomChord: 'B', diagonals: 'D', verticals: 'V' };

function getDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Splits `lines` into members that run left to right, or upwards, and numbers them from the left. */
function createGroupMembers(groupId, lines) {
  const segments = lines.flatMap((line) =>
    line.slice(1).map((node, index) => {
      const [start, end] = node.x >= line[index].x ? [line[index], node] : [node, line[index]];
      return { groupId, start, end, length: getDistance(start, end), lineLength: getDistance(line[0], line.at(-1)) };
    }),
  );
  return segments
    .sort((first, second) => first.start.x + first.end.x - second.start.x - second.end.x)
    .map((segment, index) => ({ id: `${ID_PREFIXES[groupId]}${index + 1}`, ...segment }));
}

/**
 * Returns the truss geometry in m, with the left support at the origin. Members carry node indices, their `length`
 * and the `lineLength` of the straight run that they belong to. A purlin sits at each eave tip, support and ridge.
 */
export function createTrussGeometry(inputs) {
  const { span, pitch, panelCount, heelDepth, roofShape, trussType } = inputs;
  const overhang = inputs.overhang < MINIMUM_OVERHANG ? 0 : inputs.overhang;
  const slope = Math.tan(toRadians(pitch));
  const isGable = roofShape === 'gable';
  const createTopNode = (x) => ({ x, y: heelDepth + slope * (isGable ? Math.min(x, span - x) : x) });
  const createBottomNode = (x) => ({ x, y: roofShape === 'parallelChord' ? slope * x : 0 });

  const topNodes = createRange(panelCount + 1).map((index) => createTopNode(span * (index / panelCount)));
  const [leftSupport, rightSupport] = [topNodes[0], topNodes.at(-1)].map((topNode) => {
    const bottomNode = createBottomNode(topNode.x);
    return bottomNode.y === topNode.y ? topNode : bottomNode;
  });
  const endPosts = [
    [leftSupport, topNodes[0]],
    [rightSupport, topNodes.at(-1)],
  ].filter(([support, topNode]) => support !== topNode);
  const web = WEB_PATTERNS[trussType]({ topNodes, leftSupport, rightSupport, createBottomNode, roofShape });
  const topChord = overhang > 0 ? [createTopNode(-overhang), ...topNodes, createTopNode(span + overhang)] : topNodes;

  const segments = [
    ...createGroupMembers('topChord', [topChord]),
    ...createGroupMembers('bottomChord', [[leftSupport, ...web.bottomNodes, rightSupport]]),
    ...createGroupMembers('diagonals', web.diagonals),
    ...createGroupMembers('verticals', [...endPosts, ...web.verticals]),
  ];
  const nodes = [...new Set(segments.flatMap(({ start, end }) => [start, end]))];
  const nodeIndices = new Map(nodes.map((node, index) => [node, index]));
  const members = segments.map(({ id, groupId, start, end, length, lineLength }) => ({
    id,
    groupId,
    startNode: nodeIndices.get(start),
    endNode: nodeIndices.get(end),
    length,
    lineLength,
    isChord: groupId === 'topChord' || groupId === 'bottomChord',
    isOverhang: start.x < 0 || end.x > span,
    isEndPost: groupId === 'verticals' && (start === leftSupport || start === rightSupport),
  }));

  const ridgeNodes = isGable ? [topNodes[panelCount / 2]] : [];
  const corners = [...new Set([topChord[0], topNodes[0], ...ridgeNodes, topNodes.at(-1), topChord.at(-1)])];
  const rise = slope * (isGable ? span / 2 : span);
  return {
    nodes,
    members,
    supportNodes: [nodeIndices.get(leftSupport), nodeIndices.get(rightSupport)],
    purlinBays: createPurlinBays(corners, inputs.purlinSpacing),
    depth: roofShape === 'parallelChord' ? heelDepth * Math.cos(toRadians(pitch)) : heelDepth + rise,
    building: {
      span,
      pitch,
      isGable,
      buildingLength: inputs.buildingLength,
      eaveHeight: inputs.eaveHeight + heelDepth,
      meanRoofHeight: inputs.eaveHeight + heelDepth + rise / 2,
    },
  };
}
