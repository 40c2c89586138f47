import { GUSSET_THICKNESS } from '../../sections/library.js';
import { selectSection } from '../../sections/selection.js';
import { BEARING_LENGTH } from '../../standards/memberChecks.js';
import { MM_PER_M, sumBy } from '../../utils/numbers.js';
import { CANTILEVER_LENGTH_FACTOR } from '../analyzedMember.js';
import { countPurlins, getLargestPurlinSpacing } from '../purlins/purlinLoads.js';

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

/** Returns a function that gives the design member (standards/memberChecks.js) of a geometry member, in N and mm. */
export function createDesignMemberFactory(inputs, geometry) {
  const purlinSpacing = getLargestPurlinSpacing(geometry.purlinBays);
  const gusset = { weldLength: inputs.weldLength, slotWidth: GUSSET_THICKNESS + SLOT_CLEARANCE };

  return function createDesignMember(member, sectionId = inputs.sections[member.groupId]) {
    const { section, material } = selectSection(inputs, sectionId);
    const { inPlane, outOfPlane, twist } = getRestraintLengths(inputs, member, purlinSpacing);
    const isAngle = section.shape === 'angle' || section.shape === 'doubleAngle';
    const isSingleChannel = section.shape === 'channel' || section.shape === 'lippedChannel';
    const hasGusset = isAngle || (!member.isChord && inputs.webConnection === 'gusset');
    return {
      id: member.id,
      groupId: member.groupId,
      section,
      material,
      lengthX: inPlane * MM_PER_M,
      lengthY: outOfPlane * MM_PER_M,
      lengthZ: twist * MM_PER_M,
      saggingLength: (member.groupId === 'topChord' ? outOfPlane : twist) * MM_PER_M,
      hoggingLength: twist * MM_PER_M,
      gusset: hasGusset ? gusset : undefined,
      eccentricity: hasGusset && isSingleChannel ? section.centroidX + GUSSET_THICKNESS / 2 : 0,
      connectorSpacing: (member.length * MM_PER_M) / CONNECTOR_INTERVAL_COUNT,
      connectedLeg: 'long',
      hasTransverseLoad: member.isChord || member.isEndPost || member.lineLength > member.length,
      bearingLength: member.isChord ? BEARING_LENGTH : undefined,
      hasPointLoads: member.groupId === 'topChord',
      stemDirection: { topChord: 'down', bottomChord: 'up' }[member.groupId],
    };
  };
}

/** The ceiling hangs from the bottom chord, so it neither loads the purlins nor limits their deflection. */
export function createTrussPurlinLayout({ trussSpacing }, { building, purlinBays }) {
  return {
    building,
    span: trussSpacing,
    spacing: getLargestPurlinSpacing(purlinBays),
    endOverhang: 0,
    hangingLoad: 0,
    ceiling: 'none',
    lineCount: countPurlins(purlinBays),
    slopeLength: sumBy(purlinBays, (bay) => bay.length),
  };
}
