import { getForcesAt } from '../../analysis/memberForces.js';
import { locateDistance } from '../../analysis/subdivision.js';
import { createCheck } from '../../checks.js';
import { SLENDERNESS_LIMITS } from '../../standards/aisc-360-16/memberChecks.js';
import { getSectionAt } from '../../standards/aisc-dg25/segments.js';
import { prepareTaperedMember } from '../../standards/aisc-dg25/stations.js';
import { MM_PER_M, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { listSegmentElements } from './mesh.js';

// A station at an interior column reads the forces this far to each side of it, in m.
const SIDE_DISTANCE = 1e-7;

export function toMillimetreSegment(segment) {
  return { ...segment, start: segment.start * MM_PER_M, end: segment.end * MM_PER_M };
}

/** Returns the stations and unbraced lengths (`prepareTaperedMember`) of a geometry member, in N and mm. */
export function createDesignMember({ segments, outerBraces, innerBraces, inPlaneSpans }) {
  return prepareTaperedMember({
    segments: segments.map(toMillimetreSegment),
    outerBraces: outerBraces.map((position) => position * MM_PER_M),
    innerBraces: innerBraces.map((position) => position * MM_PER_M),
    inPlaneSpans: inPlaneSpans.map((span) => span.map(toMillimetreSegment)),
  });
}

/** Returns each station's `{ element, distance }`, and the `next` one where the forces jump at an interior column. */
function locateStations({ mesh, frame }, { segments, stations }, isMirrored) {
  const elementsById = new Map(segments.map(({ id }) => [id, listSegmentElements(mesh, id, isMirrored)]));
  const columnTops = new Set(mesh.model.members.filter((member) => member.endRelease).map((member) => member.endNode));
  return stations.map(({ segment, position }) => {
    const distance = (isMirrored ? segment.end - position : position - segment.start) / MM_PER_M;
    const [before, after] = [-SIDE_DISTANCE, SIDE_DISTANCE].map((offset) =>
      locateDistance(frame.elements, elementsById.get(segment.id), distance + offset),
    );
    const hasJump = before.element !== after.element && columnTops.has(frame.elements[before.element].endNode);
    return { ...before, next: hasJump ? after : null };
  });
}

/**
 * Returns a design member's demand (stationRatios.js) under each combination from `analyzeSecondOrder`. The
 * combinations include each other's mirror images, so the left half meets every demand that the right half meets.
 */
export function listDemands(analysis, designMember, combinations, isMirrored = false) {
  const { breakpoints } = analysis.frame;
  const locations = locateStations(analysis, designMember, isMirrored);
  return combinations.map(({ id, solutions: [{ memberForces }] }) => {
    const demand = { combination: id, compression: 0, tension: 0, shears: [], moments: [] };
    function readForces({ element, distance }) {
      const forces = getForcesAt(breakpoints[element], memberForces[element], distance);
      const axial = forces.axial * N_PER_KN;
      if (axial > demand.tension) demand.tension = axial;
      if (-axial > demand.compression) demand.compression = -axial;
      return forces;
    }
    for (const location of locations) {
      const { shear, moment } = readForces(location);
      const nextShear = location.next ? readForces(location.next).shear : 0;
      demand.shears.push((Math.abs(nextShear) > Math.abs(shear) ? nextShear : shear) * N_PER_KN);
      demand.moments.push(moment * NMM_PER_KNM);
    }
    return demand;
  });
}

/** Checks Lc/r of an interior column, which has no bracing between its ends. */
export function checkColumnSlenderness({ length, segments: [segment] }, steps) {
  const { rx, ry } = getSectionAt(segment.taperedSection, 0);
  const values = { L: length * MM_PER_M, r: Math.min(rx, ry) };
  const λ = values.L / values.r;
  steps?.add('slenderness', 'λ = L / r', values, λ, '', 'AISC E2');
  const limit = SLENDERNESS_LIMITS.compression;
  steps?.add('ratio', 'u = λ / λ_max', { λ, λ_max: limit }, λ / limit, '', 'AISC E2');
  return createCheck({
    memberId: segment.id,
    groupId: segment.groupId,
    checkName: 'slenderness',
    clause: 'AISC E2',
    demand: λ,
    capacity: limit,
    unit: '',
  });
}
