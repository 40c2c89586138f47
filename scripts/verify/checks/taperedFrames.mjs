// The solver and the buckling equations are dimensionally consistent, so each case runs in its own units.
import { analyzeFrame } from '@saoek/engine';
import { findEquivalentSection, getInPlaneBucklingLoad } from '@saoek/engine/standards/aisc-dg25/buckling.js';

const HALVES = [
  { id: 'lower', startNodeId: 'base', endNodeId: 'middle' },
  { id: 'upper', startNodeId: 'middle', endNodeId: 'top' },
];

/** A `tipLateralLoad` makes the column a cantilever. Without one, both of its ends are pinned. */
function analyzeColumn({ material, section, memberLength, uniformLateralLoad = 0, tipLateralLoad }, axialLoad) {
  const isCantilever = tipLateralLoad !== undefined;
  const base = { nodeId: 'base', fixedX: true, fixedY: true, fixedRotation: isCantilever };
  return analyzeFrame({
    analysis: 'second-order',
    nodes: ['base', 'middle', 'top'].map((id, index) => ({ id, x: 0, y: (memberLength * index) / 2 })),
    members: HALVES.map((half) => ({
      ...half,
      elasticModulus: material.E,
      area: section.A,
      momentOfInertia: section.Ix,
    })),
    supports: isCantilever ? [base] : [base, { nodeId: 'top', fixedX: true }],
    nodalLoads: [{ nodeId: 'top', forceX: tipLateralLoad, forceY: -axialLoad }],
    memberLoads: HALVES.map(({ id }) => ({
      memberId: id,
      type: 'distributed',
      direction: 'globalX',
      startIntensity: uniformLateralLoad,
      endIntensity: uniformLateralLoad,
      startFraction: 0,
      endFraction: 1,
    })),
  });
}

function evaluateSecondOrderBenchmark(inputs) {
  if (inputs.includeShearDeformation) throw new RangeError('includeShearDeformation must be false; received true.');
  const analyses = inputs.axialLoads.map((axialLoad) => analyzeColumn(inputs, axialLoad));
  return {
    maximumMoments: analyses.map(({ members }) =>
      Math.max(...members.flatMap(({ maximumMoment, minimumMoment }) => [maximumMoment, -minimumMoment])),
    ),
    maximumDeflections: analyses.map(({ displacements }) =>
      Math.max(...displacements.map(({ displacementX }) => Math.abs(displacementX))),
    ),
  };
}

function evaluateTaperedBuckling({ material, smallEndWebHeight, largeEndWebHeight, memberLength, ...plates }) {
  const taperedSection = {
    start: { ...plates, webHeight: smallEndWebHeight },
    end: { ...plates, webHeight: largeEndWebHeight },
  };
  const { distance, momentOfInertia } = findEquivalentSection(taperedSection, memberLength);
  return {
    equivalentSectionDistanceFromSmallEnd: distance,
    equivalentMomentOfInertia: momentOfInertia,
    inPlaneElasticBucklingLoad: getInPlaneBucklingLoad([{ start: 0, end: memberLength, taperedSection }], material.E),
  };
}

export const TAPERED_FRAME_CHECKS = {
  secondOrderBenchmark: evaluateSecondOrderBenchmark,
  taperedBuckling: evaluateTaperedBuckling,
};
