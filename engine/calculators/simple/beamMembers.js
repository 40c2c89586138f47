// The analysed members (analyzedMember.js) of every group between the purlins and the columns.
import { listMemberDemands } from '../../analysis/superposition.js';
import { DEFLECTION_LIMITS } from '../../loads/roofing.js';
import { selectSection } from '../../sections/selection.js';
import { BEARING_LENGTH } from '../../standards/memberChecks.js';
import { createRange, MM_PER_M } from '../../utils/numbers.js';
import { CANTILEVER_LENGTH_FACTOR, listRoofDeflections, measureDeflection } from '../analyzedMember.js';
import { getLargestPurlinSpacing } from '../purlins/purlinLoads.js';
import { getLargestRafterSpacing } from './geometry.js';

/**
 * Describes a member without its deflections. It is held against twist every `length`, and its top flange is held
 * sideways every `topRestraintSpacing`, both in m.
 */
export function describeMember(inputs, groupId, plane, memberIndex, length, topRestraintSpacing = length) {
  const member = {
    id: plane.model.members[memberIndex].id,
    groupId,
    ...selectSection(inputs, inputs.sections[groupId]),
    lengthX: length * MM_PER_M,
    lengthY: topRestraintSpacing * MM_PER_M,
    lengthZ: length * MM_PER_M,
    saggingLength: topRestraintSpacing * MM_PER_M,
    hoggingLength: length * MM_PER_M,
  };
  const demands = listMemberDemands(plane.frame, plane.strength, memberIndex);
  return { member, demands, deflections: [], plane, memberIndex };
}

function describeBeam(inputs, groupId, plane, memberIndex, { topRestraintSpacing = Infinity, tipFraction = null }) {
  const lengthFactor = tipFraction === null ? 1 : CANTILEVER_LENGTH_FACTOR;
  const length = lengthFactor * plane.frame.elements[memberIndex].length;
  const beam = describeMember(inputs, groupId, plane, memberIndex, length, Math.min(length, topRestraintSpacing));
  return {
    ...beam,
    member: { ...beam.member, bearingLength: BEARING_LENGTH, hasPointLoads: true },
    deflections: listRoofDeflections(plane, memberIndex, inputs.ceiling, tipFraction),
  };
}

/** Adds the largest axial force with which the rafters of a mono-pitch roof link the columns of bay `xIndex`. */
function addLinkForces(demands, crossFrames, xIndex) {
  const linkDemands = crossFrames.map(({ frame, strength }) => listMemberDemands(frame, strength, xIndex));
  // The combinations of the local wind cases follow those of the frames, and have no link force.
  demands.slice(0, linkDemands[0].length).forEach((demand, index) => {
    demand.tension += Math.max(...linkDemands.map((link) => link[index].tension));
    demand.compression += Math.max(...linkDemands.map((link) => link[index].compression));
  });
}

export function listRafterMembers(inputs, { rafterLine, isGable }, rafterPlane, crossFrames) {
  const topRestraintSpacing = getLargestPurlinSpacing(rafterLine.purlinBays);
  return rafterLine.members.map(({ startNode, tipFraction }, memberIndex) => {
    const rafter = describeBeam(inputs, 'rafters', rafterPlane, memberIndex, { topRestraintSpacing, tipFraction });
    if (!isGable && tipFraction === null)
      addLinkForces(rafter.demands, crossFrames, rafterLine.nodes[startNode].xIndex);
    return rafter;
  });
}

/** The rafters push an eaves beam sideways, so they are not counted on to brace it. */
function describeEavesBeam(inputs, verticalPlane, lateralPlane, memberIndex) {
  const beam = describeBeam(inputs, 'eavesBeams', verticalPlane, memberIndex, {});
  listMemberDemands(lateralPlane.frame, lateralPlane.strength, memberIndex).forEach(({ sagging, hogging }, index) => {
    beam.demands[index].minorMoment = Math.max(sagging, hogging);
  });
  beam.deflections.push({
    ...measureDeflection(lateralPlane, memberIndex, 'wind', null),
    checkName: 'lateralDeflection',
    clause: 'MN 8',
    axis: 'y',
    length: beam.member.lengthX,
    divisor: DEFLECTION_LIMITS[inputs.ceiling].wind,
  });
  return { ...beam, minorPlane: lateralPlane, minorMemberIndex: memberIndex };
}

export function listEavesBeamMembers(inputs, { lengthFrames, lateralBeams }) {
  return lengthFrames.flatMap((plane, xIndex) =>
    inputs.lengthBays.map((_, zIndex) => describeEavesBeam(inputs, plane, lateralBeams[xIndex], zIndex)),
  );
}

/** Lists the tie beams, king posts and ridge beam spans of a gable roof. */
export function listGableMembers(inputs, geometry, { ridge, crossFrames }) {
  const spanCount = inputs.lengthBays.length;
  const topRestraintSpacing = getLargestRafterSpacing(geometry);
  return [
    ...crossFrames.flatMap((plane) =>
      inputs.widthBays.map((_, xIndex) => describeBeam(inputs, 'tieBeams', plane, xIndex, {})),
    ),
    ...createRange(spanCount + 1).map((zIndex) =>
      describeMember(inputs, 'kingPosts', ridge, spanCount + zIndex, geometry.rise),
    ),
    ...createRange(spanCount).map((zIndex) =>
      describeBeam(inputs, 'ridgeBeam', ridge, zIndex, { topRestraintSpacing }),
    ),
  ];
}
