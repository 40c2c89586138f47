import { formatFixed } from '../../utils/format.js';
import { MM_PER_M, N_PER_KN } from '../../utils/numbers.js';
import { selectMessages } from '../messages.js';
import { LICENSED_DESIGN_LIMITS } from '../roofBasis.js';
import { checkPart } from './checkRules.js';
import { createModel, toSteelMass } from './model.js';
import { formatOpeningSize } from './outlines.js';
import { describeBracing, listParts } from './parts.js';

const EXCLUDED_CHECKS = ['windUplift', 'seismic', 'connections', 'beamBracing', 'floorVibration', 'fire'];

// The equivalent inertias of both methods understate the shear deflection of a shorter beam.
const MINIMUM_SPAN_DEPTH_RATIO = 12;

function listGroups({ inputs, beam, layout, material }) {
  const steel = { material: material.name, yieldStress: material.Fy };
  const openingLabel = `${formatOpeningSize(beam)} @ ${formatFixed(beam.spacing, 0)} mm`;
  const postLabel = `${formatFixed(beam.postWidth, 0)} × ${beam.parent.tw} mm`;
  return [
    { groupId: 'beam', sectionId: inputs.parentSection, ...steel, length: inputs.span },
    { groupId: 'openings', label: openingLabel, ...steel, count: layout.openingCount },
    { groupId: 'posts', label: postLabel, ...steel, count: layout.posts.filter((post) => !post.isSolid).length },
  ];
}

function listReactions({ inputs, analysis }) {
  return Object.entries(analysis.reactions).flatMap(([loadCase, reactions]) =>
    reactions.map(({ forceY }, index) => ({
      supportId: index === 0 ? 'A' : 'B',
      x: index * inputs.span,
      z: 0,
      loadCase,
      forceX: 0,
      forceY: forceY / N_PER_KN,
      forceZ: 0,
      momentX: 0,
      momentZ: 0,
    })),
  );
}

/** The two halves are offset by half a spacing, and plates close the part of the cut that falls in each end post. */
function listQuantities({ inputs, beam, layout }) {
  const { beamCount } = inputs;
  const { parent } = beam;
  const length = (beamCount * (layout.span + beam.spacing / 2)) / MM_PER_M;
  const plateArea =
    (layout.openings.length - layout.openingCount) * beam.openingArea +
    2 * (layout.endPostWidth - beam.postWidth) * beam.openingHeight;
  const paintArea =
    (parent.perimeter + 2 * (beam.depth - parent.d)) * layout.span - 2 * layout.openingCount * beam.openingArea;
  return [
    {
      id: 'steel-beam',
      kind: 'steel',
      groupId: 'beam',
      sectionId: parent.id,
      length,
      quantity: length * parent.mass,
      unit: 'kg',
    },
    {
      id: 'steel-infill',
      kind: 'steel',
      groupId: 'infillPlates',
      quantity: beamCount * toSteelMass(plateArea * parent.tw),
      unit: 'kg',
    },
    { id: 'paint', kind: 'paint', quantity: (beamCount * paintArea) / MM_PER_M ** 2, unit: 'm²' },
  ];
}

function listAssumptions({ inputs, layout }) {
  const { method, bracing, endSupport, bearingLength, pointLoads, isBracedAtPointLoads } = inputs;
  const { unbracedLength, momentGradientFactor } = describeBracing(inputs);
  return selectMessages([
    [true, 'beamModel'],
    [true, method === 'dg31' ? 'dg31Basis' : 'p355Basis'],
    [method === 'dg31', 'teeFlexuralBuckling'],
    [true, inputs.includeRegulationFactors ? 'regulationFactorsIncluded' : 'regulationFactorsExcluded'],
    [true, 'halfSpanLiveLoad'],
    [true, 'postWelds'],
    [true, 'endPosts', { width: layout.endPostWidth }],
    [bracing === 'continuous', 'continuousBracing'],
    [bracing === 'intervals', 'intervalBracing', { spacing: unbracedLength / MM_PER_M, momentGradientFactor }],
    [true, endSupport === 'seated' ? 'seatedEnds' : 'webConnectionEnds', { bearingLength }],
    [pointLoads.length > 0, 'pointLoadBearing', { bearingLength }],
    [pointLoads.length > 0 && isBracedAtPointLoads, 'bracedPointLoads'],
    [true, 'beamCount', { beamCount: inputs.beamCount }],
  ]);
}

function listNotices({ inputs, beam, layout }) {
  const filledIds = layout.openings.filter((opening) => opening.isFilled).map((opening) => opening.id);
  return selectMessages([
    [inputs.span >= LICENSED_DESIGN_LIMITS.span, 'licensedEngineer', LICENSED_DESIGN_LIMITS],
    [filledIds.length > 0, 'filledOpenings', { openingIds: filledIds.join(', '), thickness: beam.parent.tw }],
    [layout.span < MINIMUM_SPAN_DEPTH_RATIO * beam.depth, 'deepBeamDeflection', { ratio: MINIMUM_SPAN_DEPTH_RATIO }],
  ]);
}

/** Returns the dimensions in mm, and the gains over the parent section as ratios. */
function describeExpansion({ beam, layout, inertia }) {
  return {
    depth: beam.depth,
    depthRatio: beam.depth / beam.parent.d,
    stiffnessRatio: inertia / beam.parent.Ix,
    openingCount: layout.openingCount,
    spacing: beam.spacing,
    endPostWidth: layout.endPostWidth,
  };
}

export function calculateCellularBeam(inputs) {
  const model = createModel(inputs);
  return {
    checks: listParts(model).flatMap(checkPart),
    groups: listGroups(model),
    steelMass: model.mass,
    expansion: describeExpansion(model),
    reactions: listReactions(model),
    quantities: listQuantities(model),
    assumptions: listAssumptions(model),
    excludedChecks: EXCLUDED_CHECKS,
    notices: listNotices(model),
  };
}
