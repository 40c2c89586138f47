// The variables of a portal frame are its plate sizes and the web depth at each end of a segment, in mm.
import { createMemberEstimator } from '../../optimization/estimators.js';
import { applyCandidates, SLACK_RATIO } from '../../optimization/evaluation.js';
import { describeSectionProblem } from '../../optimization/sectionVariables.js';
import { clamp } from '../../utils/numbers.js';
import { analyzePurlins } from '../purlins/analysis.js';
import { createPebGeometry } from './geometry.js';
import { FLANGE_THICKNESSES, WEB_THICKNESSES } from './inputs.js';
import { createPebPurlinLayout } from './loadCases.js';
import { getFrameMass } from './quantities.js';

function listMultiples(step, minimum, maximum) {
  return Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) => minimum + step * index);
}

const WEB_DEPTHS = [...listMultiples(50, 200, 950), ...listMultiples(100, 1000, 2500)];
const PLATE_SIZES = {
  webThickness: WEB_THICKNESSES,
  flangeWidth: [...listMultiples(25, 125, 275), ...listMultiples(50, 300, 600)],
  flangeThickness: FLANGE_THICKNESSES,
};

// The knee depth and plates of the frames that the search starts from when the given frame fails.
const STARTING_FRAMES = [
  [400, 4, 150, 6],
  [600, 4.5, 175, 8],
  [800, 5, 200, 10],
  [1000, 6, 250, 12],
  [1200, 8, 300, 14],
  [1500, 10, 350, 19],
  [1900, 12, 450, 25],
  [2400, 16, 550, 32],
];

/** Lists the plate groups, each with the `path` of its plates and the `depthPaths` of its web at both ends. */
function listPlateGroups(inputs) {
  const tapered = ['column', 'rafter'].flatMap((member) =>
    inputs[member].segments.map((plates, index) => ({
      groupId: `${member}${index + 1}`,
      plates,
      path: `${member}.segments.${index}`,
      depthPaths: [
        index === 0 ? `${member}.startWebDepth` : `${member}.segments.${index - 1}.endWebDepth`,
        `${member}.segments.${index}.endWebDepth`,
      ],
    })),
  );
  const interior = {
    groupId: 'interiorColumn',
    plates: inputs.interiorColumn,
    path: 'interiorColumn',
    depthPaths: ['interiorColumn.webDepth'],
  };
  return inputs.interiorColumnCount > 0 ? [...tapered, interior] : tapered;
}

function readPath(inputs, path) {
  return path.split('.').reduce((node, key) => node[key], inputs);
}

/** Lists each free dimension as `{ groupId, paths, sizes }`. The column and the rafter share one depth at the knee. */
function listDimensions(inputs, lockedGroupIds) {
  const groups = listPlateGroups(inputs);
  const freeGroups = groups.filter(({ groupId }) => !lockedGroupIds.includes(groupId));
  const lockedPaths = groups.filter((group) => !freeGroups.includes(group)).flatMap((group) => group.depthPaths);
  const kneePaths = [`column.segments.${inputs.column.segments.length - 1}.endWebDepth`, 'rafter.startWebDepth'];
  const depths = new Map();
  for (const { groupId, depthPaths } of freeGroups) {
    for (const path of depthPaths) {
      const paths = kneePaths.includes(path) ? kneePaths : [path];
      if (!paths.some((candidate) => lockedPaths.includes(candidate)))
        depths.set(paths[0], { groupId, paths, name: 'webDepth', isKnee: paths === kneePaths });
    }
  }
  const plates = freeGroups.flatMap(({ groupId, path }) =>
    Object.keys(PLATE_SIZES).map((name) => ({ groupId, paths: [`${path}.${name}`], name })),
  );
  return [...depths.values(), ...plates].map((dimension) => ({
    ...dimension,
    sizes: PLATE_SIZES[dimension.name] ?? WEB_DEPTHS,
  }));
}

function createCandidate({ paths }, size) {
  return { changes: Object.fromEntries(paths.map((path) => [path, size])) };
}

function listStartingFrames(inputs, dimensions, depthLimit) {
  return STARTING_FRAMES.map(([kneeDepth, webThickness, flangeWidth, flangeThickness]) => {
    const greatestDepth = Math.min(depthLimit - 2 * flangeThickness, 250 * inputs.span, 500 * inputs.eaveHeight);
    const getDepth = (isKnee) =>
      clamp(Math.min(kneeDepth, greatestDepth) * (isKnee ? 1 : 0.7), WEB_DEPTHS[0], Infinity);
    const plates = { webThickness, flangeWidth, flangeThickness };
    const candidates = dimensions.map((dimension) =>
      createCandidate(
        dimension,
        plates[dimension.name] ?? WEB_DEPTHS.findLast((depth) => depth <= getDepth(dimension.isKnee)),
      ),
    );
    return applyCandidates(inputs, candidates);
  });
}

function createPurlinEstimator(inputs) {
  return createMemberEstimator(
    inputs,
    analyzePurlins(inputs, createPebPurlinLayout(inputs, createPebGeometry(inputs))),
  );
}

function describeProblem(result, options) {
  const { depthLimit = Infinity, lockedGroupIds = [] } = options;
  const purlins = describeSectionProblem({ createEstimator: createPurlinEstimator }, result, options);
  const dimensions = listDimensions(result.inputs, lockedGroupIds);

  function listPlateVariables(inputs) {
    return dimensions.map((dimension) => {
      const size = readPath(inputs, dimension.paths[0]);
      const toCandidates = (neighbor) => (neighbor ? [createCandidate(dimension, neighbor)] : []);
      return {
        groupId: dimension.groupId,
        lighter: toCandidates(dimension.sizes.findLast((candidate) => candidate < size)),
        heavier: toCandidates(dimension.sizes.find((candidate) => candidate > size)),
      };
    });
  }

  function listDepthRatios(inputs) {
    const freeGroups = listPlateGroups(inputs).filter(({ groupId }) => !lockedGroupIds.includes(groupId));
    return Object.fromEntries(
      freeGroups.flatMap(({ groupId, plates, depthPaths }) =>
        depthPaths.map((path) => [
          `${groupId} ${path}`,
          Math.max(SLACK_RATIO, (readPath(inputs, path) + 2 * plates.flangeThickness) / depthLimit),
        ]),
      ),
    );
  }

  return {
    listVariables: (inputs) => [...listPlateVariables(inputs), ...purlins.listVariables(inputs)],
    listFitRatios: (inputs) => ({ ...listDepthRatios(inputs), ...purlins.listFitRatios(inputs) }),
    listDesigns: (inputs, isPassing) => (isPassing ? [] : listStartingFrames(inputs, dimensions, depthLimit)),
    getMass: (inputs) => getFrameMass(createPebGeometry(inputs)) + purlins.getMass(inputs),
  };
}

export const pebSizing = { createEstimator: createPurlinEstimator, describeProblem };
