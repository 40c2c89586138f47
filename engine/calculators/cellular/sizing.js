// The opening limits depend on the parent section, so the search lists whole beams instead of separate variables.
import { UNBOUNDED_RATIO } from '../../checks.js';
import { getSection, listSectionIds } from '../../sections/library.js';
import { calculateCellularBeam } from './calculate.js';
import { cellularSchema, PARENT_SECTION_FAMILIES } from './inputs.js';
import { createBeam } from './layout.js';
import { getTypicalOpenings } from './typicalOpenings.js';

// Opening height over parent depth, deepest beam first; then the post width over the opening height.
const HEIGHT_RATIOS = [1.3, 1.2, 1.1, 1, 0.9, 0.8, 0.7];
const POST_RATIOS = { circular: [0.45, 0.35, 0.25], hexagonal: [0.2, 0.3, 0.45] };

// Cutting dimensions are multiples of this, in mm.
const DIMENSION_STEP = 10;

function roundDimension(dimension) {
  return DIMENSION_STEP * Math.round(dimension / DIMENSION_STEP);
}

function listOpenings({ openingShape }, parent) {
  return HEIGHT_RATIOS.flatMap((heightRatio) =>
    POST_RATIOS[openingShape].map((postRatio) => {
      const height = roundDimension(heightRatio * parent.d);
      const postWidth = roundDimension(postRatio * height);
      return openingShape === 'circular'
        ? { openingDiameter: height, openingSpacing: height + postWidth }
        : { openingHeight: height, postWidth };
    }),
  );
}

function describeProblem(_result, { depthLimit = Infinity, lockedGroupIds = [] }) {
  function* listDesigns(inputs) {
    const sectionIds = lockedGroupIds.includes('beam')
      ? [inputs.parentSection]
      : listSectionIds(PARENT_SECTION_FAMILIES);
    for (const parent of sectionIds.map(getSection).sort((first, second) => first.mass - second.mass)) {
      const openings = lockedGroupIds.includes('openings') ? [] : listOpenings(inputs, parent);
      for (const opening of [{}, ...openings]) {
        const design = { ...inputs, ...opening, parentSection: parent.id };
        if (cellularSchema.safeParse(design).success && createBeam(design).depth <= depthLimit) yield design;
      }
    }
  }
  return {
    listDesigns,
    listVariables: () => [],
    listFitRatios: (inputs) => ({ depth: createBeam(inputs).depth / depthLimit }),
    getMass: (inputs) => inputs.span * getSection(inputs.parentSection).mass,
  };
}

/** Like the form, a parent that does not suit the present openings takes typical ones. With neither it has no ratio. */
function createEstimator(inputs) {
  return function estimateRatio(_groupId, parentSection) {
    const design = { ...inputs, parentSection };
    const validDesign = [design, { ...design, ...getTypicalOpenings(design) }].find(
      (candidate) => cellularSchema.safeParse(candidate).success,
    );
    return validDesign
      ? Math.max(...calculateCellularBeam(validDesign).checks.map((check) => check.ratio))
      : UNBOUNDED_RATIO;
  };
}

export const cellularSizing = { extraLockIds: ['openings'], createEstimator, describeProblem };
