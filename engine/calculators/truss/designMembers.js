import { getMaterial } from '../../sections/grades.js';
import { getSection, GUSSET_THICKNESS } from '../../sections/library.js';
import { MM_PER_M } from '../../utils/numbers.js';

const CANTILEVER_LENGTH_FACTOR = 2.1;
const SLOT_CLEARANCE = 2;

// Connectors at the quarter points satisfy AISC 360-16 E6.2 for every double angle in the library.
const CONNECTOR_INTERVAL_COUNT = 4;

/** Returns the distances in m between restraints: in plane, out of plane, and against twist. */
function getRestraintLengths(inputs, member, purlinSpacing) {
  const { groupId, length, lineLength } = member;
  if (groupId === 'topChord') {
    // Purlins hold the top flange. Only the joints hold the section against twist, and with it the bottom flange.
    const inPlane = member.isOverhang ? CANTILEVER_LENGTH_FACTOR * length : length;
    return { inPlane, outOfPlane: purlinSpacing, twist: Math.max(inPlane, purlinSpacing) };
  }
  // A web member's line is held out of plane only at its ends; a bottom chord only at its braces.
  const outOfPlane =
    groupId === 'bottomChord' ? Math.max(length, Math.min(inputs.bottomBracingSpacing, lineLength)) : lineLength;
  return { inPlane: length, outOfPlane, twist: outOfPlane };
}

/** Returns a function that gives the AISC design member (memberChecks.js) of a geometry member, in N and mm. */
export function createDesignMemberFactory(inputs, geometry) {
  const purlinSpacing = Math.max(...geometry.purlinBays.map((bay) => bay.length));
  const gusset = { weldLength: inputs.weldLength, slotWidth: GUSSET_THICKNESS + SLOT_CLEARANCE };

  return function createDesignMember(member, sectionId = inputs.sections[member.groupId]) {
    const section = getSection(sectionId);
    const { inPlane, outOfPlane, twist } = getRestraintLengths(inputs, member, purlinSpacing);
    const isAngle = section.shape === 'angle' || section.shape === 'doubleAngle';
    const hasGusset = isAngle || (!member.isChord && inputs.webConnection === 'gusset');
    return {
      id: member.id,
      groupId: member.groupId,
      section,
      material: getMaterial(inputs.steelGrade, section),
      lengthX: inPlane * MM_PER_M,
      lengthY: outOfPlane * MM_PER_M,
      lengthZ: twist * MM_PER_M,
      saggingLength: (member.groupId === 'topChord' ? outOfPlane : twist) * MM_PER_M,
      hoggingLength: twist * MM_PER_M,
      gusset: hasGusset ? gusset : undefined,
      eccentricity: hasGusset && section.shape === 'channel' ? section.centroidX + GUSSET_THICKNESS / 2 : 0,
      connectorSpacing: (member.length * MM_PER_M) / CONNECTOR_INTERVAL_COUNT,
      connectedLeg: 'long',
      hasTransverseLoad: member.isChord || member.isEndPost || member.lineLength > member.length,
      stemDirection: { topChord: 'down', bottomChord: 'up' }[member.groupId],
    };
  };
}
