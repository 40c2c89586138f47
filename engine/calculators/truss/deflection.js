import { checkRoofDeflection } from '../roofDeflection.js';

/** Lists the parts whose deflection is limited, each with its reference length in m and the points to measure. */
function listParts(inputs, { nodes, members }) {
  const spanPoints = [];
  const tipPoints = [];
  members.forEach(({ isChord, isOverhang, startNode }, memberIndex) => {
    if (isOverhang) tipPoints.push({ memberIndex, fraction: nodes[startNode].x < 0 ? 0 : 1 });
    else if (isChord) spanPoints.push({ memberIndex, fraction: 0 }, { memberIndex, fraction: 0.5 });
  });
  const parts = [{ memberId: 'span', length: inputs.span, points: spanPoints }];
  if (tipPoints.length > 0) {
    parts.push({ memberId: 'overhang', length: 2 * members[tipPoints[0].memberIndex].length, points: tipPoints });
  }
  return parts;
}

export function checkTrussDeflection(inputs, geometry, analysis) {
  return checkRoofDeflection(inputs, listParts(inputs, geometry), analysis);
}
