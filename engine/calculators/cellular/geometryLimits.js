// Refuses geometry that cannot be cut or that lies outside the range of the selected method.
import { getMaterial } from '../../sections/grades.js';
import { listCastellatedLimits, listCellularLimits } from '../../standards/aisc-dg31/limits.js';
import { listP355Limits } from '../../standards/sci-p355/limits.js';
import { MM_PER_M } from '../../utils/numbers.js';
import { addIssue } from '../../validation.js';
import { countOpenings, createBeam } from './layout.js';

const OPENING_COUNT_LIMITS = { minimum: 2, maximum: 200 };

// The input that corrects each limit. A limit's name is its message key.
const LIMIT_FIELDS = {
  cutAngle: 'cutAngle',
  postSlenderness: 'postWidth',
  postAspectRatio: 'postWidth',
  spacingRatio: 'openingSpacing',
  depthRatio: 'openingDiameter',
  highShearPostWidth: 'openingSpacing',
  openingDepthRatio: 'openingDiameter',
  minimumTeeDepth: 'openingDiameter',
  flangeClass: 'parentSection',
};

function listMethodLimits(inputs, beam) {
  if (inputs.method === 'p355') return listP355Limits(beam, getMaterial(inputs.steelGrade, beam.parent));
  return beam.shape === 'circular' ? listCellularLimits(beam) : listCastellatedLimits(beam);
}

function findCutIssue({ openingShape, method, openingDiameter, openingSpacing }) {
  if (openingShape === 'hexagonal') return method === 'p355' ? ['method', 'circularOpeningsOnly'] : null;
  if (openingSpacing > openingDiameter && openingSpacing < 2 * openingDiameter) return null;
  return ['openingSpacing', 'uncuttableSpacing', { minimum: openingDiameter, maximum: 2 * openingDiameter }];
}

function findBeamIssue(inputs, beam) {
  const { parent, netTee } = beam;
  const filletDepth = parent.tf + parent.rootRadius;
  const limit = listMethodLimits(inputs, beam).find((candidate) => !candidate.isSatisfied);
  if (limit) {
    const { name, isSatisfied: _isSatisfied, ...values } = limit;
    return [LIMIT_FIELDS[name], name, values];
  }
  if (netTee.depth < filletDepth) {
    const field = beam.shape === 'circular' ? 'openingDiameter' : 'openingHeight';
    return [field, 'cutEntersFillet', { value: netTee.depth, minimum: filletDepth }];
  }
  const count = countOpenings(inputs, beam);
  if (count >= OPENING_COUNT_LIMITS.minimum && count <= OPENING_COUNT_LIMITS.maximum) return null;
  return ['span', 'openingCount', { value: count, ...OPENING_COUNT_LIMITS }];
}

/** A load nearer to a support than the beam depth compresses the web from both flanges, which is not checked. */
function refinePointLoads({ span, pointLoads }, beam, context) {
  const minimum = Math.ceil(beam.depth / 10) / (MM_PER_M / 10);
  const maximum = Math.round((span - minimum) * MM_PER_M) / MM_PER_M;
  pointLoads.forEach(({ position }, index) => {
    if (position >= minimum && position <= maximum) return;
    addIssue(context, `pointLoads.${index}.position`, 'pointLoadPosition', { minimum, maximum });
  });
}

/** Reports the first limit that the geometry breaks, because the later limits depend on the earlier ones. */
export function refineGeometry(inputs, context) {
  if (context.issues.length > 0) return;
  const cutIssue = findCutIssue(inputs);
  const beam = cutIssue ? null : createBeam(inputs);
  const issue = cutIssue ?? findBeamIssue(inputs, beam);
  if (issue) addIssue(context, ...issue);
  else refinePointLoads(inputs, beam, context);
}
