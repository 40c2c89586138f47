// DPT 1311-50 wind cases on the main frame of a gable or mono-pitch building.
//
// `building` is `{ span, buildingLength, eaveHeight, meanRoofHeight, pitch, isGable }` in m and degrees. x runs across
// the span from the left eave. A positive coefficient or pressure acts towards the outer surface.
import { clamp, interpolate } from '../utils/numbers.js';
import {
  getExposureFactor,
  getRegulationPressure,
  getWindSite,
  GUST_FACTOR,
  INTERNAL_COEFFICIENTS,
} from './windSite.js';

// Figure B.1, load case 1: CpCg on the windward wall, windward roof, leeward roof and leeward wall.
const ACROSS_RIDGE_ROWS = [
  { pitch: 0, interior: [0.75, -1.3, -0.7, -0.55], end: [1.15, -2, -1, -0.8] },
  { pitch: 5, interior: [0.75, -1.3, -0.7, -0.55], end: [1.15, -2, -1, -0.8] },
  { pitch: 20, interior: [1, -1.3, -0.9, -0.8], end: [1.5, -2, -1.3, -1.2] },
  { pitch: 30, interior: [1.05, 0.4, -0.8, -0.7], end: [1.3, 0.5, -1, -0.9] },
  { pitch: 45, interior: [1.05, 0.4, -0.8, -0.7], end: [1.3, 0.5, -1, -0.9] },
  { pitch: 90, interior: [1.05, 1.05, -0.7, -0.7], end: [1.3, 1.3, -0.9, -0.9] },
];

// Figure B.1, load case 2: the same four surfaces, starting from the side with the windward corner.
const ALONG_RIDGE = { interior: [-0.85, -1.3, -0.7, -0.85], end: [-0.9, -2, -1, -0.9] };

/** Returns CpCg on surfaces 1 to 4 for wind across the ridge. `zone` is `interior` or `end`. */
function getAcrossRidgeCoefficients(pitch, zone) {
  const upperIndex = ACROSS_RIDGE_ROWS.findIndex((row) => row.pitch > pitch);
  const lower = ACROSS_RIDGE_ROWS[upperIndex - 1];
  const upper = ACROSS_RIDGE_ROWS[upperIndex];
  const fraction = (pitch - lower.pitch) / (upper.pitch - lower.pitch);
  return lower[zone].map((coefficient, surface) => interpolate(coefficient, upper[zone][surface], fraction));
}

export function isOutsideLowRiseTable({ span, buildingLength, meanRoofHeight }) {
  return meanRoofHeight > 23 || meanRoofHeight >= Math.min(span, buildingLength);
}

// A pattern describes wind from the left: `nearRoof` acts up to `boundary` from the near eave, and `farRoof` beyond.
function listLowRisePatterns({ span, eaveHeight, pitch, isGable }) {
  return ['across', 'along'].flatMap((direction) =>
    ['interior', 'end'].flatMap((zone) => {
      const [nearWall, nearRoof, farRoof, farWall] =
        direction === 'across' ? getAcrossRidgeCoefficients(pitch, zone) : ALONG_RIDGE[zone];
      const pattern = { direction, zone, nearWall, nearRoof, farRoof, farWall };
      if (!isGable) {
        const isSymmetric = direction === 'along';
        return [span, 0].map((boundary) => ({ ...pattern, boundary, isSymmetric }));
      }
      const isLimited = direction === 'across' && nearRoof < 0 && span > 5 * eaveHeight;
      return [{ ...pattern, boundary: isLimited ? 2.5 * eaveHeight : span / 2 }];
    }),
  );
}

function listPlainCoefficientPatterns({ span, meanRoofHeight }, exposure, exposureFactor) {
  const heightRatio = meanRoofHeight / span;
  const leewardExposureRatio = getExposureFactor(exposure, meanRoofHeight / 2) / exposureFactor;
  const across = {
    direction: 'across',
    zone: 'tall',
    nearWall: GUST_FACTOR * clamp(0.27 * (heightRatio + 2), 0.6, 0.8),
    nearRoof: -GUST_FACTOR,
    farRoof: -0.5 * GUST_FACTOR,
    farWall: -GUST_FACTOR * clamp(0.27 * (heightRatio + 0.88), 0.3, 0.5) * leewardExposureRatio,
    boundary: Math.min(meanRoofHeight, span),
  };
  const sideWall = -0.7 * GUST_FACTOR;
  return [
    across,
    { ...across, direction: 'along', nearWall: sideWall, farWall: sideWall, boundary: span, isSymmetric: true },
  ];
}

function orientPattern(pattern, side, span, pressure) {
  const { nearWall, farWall, boundary } = pattern;
  const nearRoof = boundary === 0 ? pattern.farRoof : pattern.nearRoof;
  const farRoof = boundary === span ? pattern.nearRoof : pattern.farRoof;
  const isLeft = side === 'left';
  return {
    direction: pattern.direction,
    zone: pattern.zone,
    side,
    leftWall: pressure * (isLeft ? nearWall : farWall),
    rightWall: pressure * (isLeft ? farWall : nearWall),
    leftRoof: pressure * (isLeft ? nearRoof : farRoof),
    rightRoof: pressure * (isLeft ? farRoof : nearRoof),
    roofBoundary: isLeft ? boundary : span - boundary,
  };
}

function listRegulationCases(inputs, building, steps) {
  const pressure = getRegulationPressure(inputs, building.meanRoofHeight, steps);
  // The tabulated total is shared between the walls as 0.8 windward to 0.5 leeward.
  const pattern = {
    direction: 'across',
    zone: 'regulation',
    nearWall: 8 / 13,
    farWall: -5 / 13,
    nearRoof: 0,
    farRoof: 0,
    boundary: 0,
  };
  return ['left', 'right'].map((side) => ({ ...orientPattern(pattern, side, building.span, pressure), internal: 0 }));
}

/**
 * Returns `{ site, cases }`. Each case has an `id` (W1, W2, ...), its `direction`, `zone` and `side`, the `internal`
 * pressure, and the external pressures `leftWall`, `rightWall`, `leftRoof` and `rightRoof` in kPa at the W50 level.
 * `leftRoof` acts where x is below `roofBoundary`. A net pressure is the external minus the internal pressure.
 */
export function createWindCases(inputs, building, steps) {
  const site = getWindSite(inputs, building.meanRoofHeight, steps);
  const internalPressures = INTERNAL_COEFFICIENTS[inputs.openings].map((Cpi) => {
    const pi = site.pressure * GUST_FACTOR * Cpi;
    const values = steps && { p_0: site.pressure, C_gi: GUST_FACTOR, C_pi: Cpi };
    steps?.add('internalPressure', 'p_i = p_0 * C_gi * C_pi', values, pi, 'kPa', 'DPT 2.6');
    return pi;
  });
  const patterns = listLowRisePatterns(building);
  if (isOutsideLowRiseTable(building)) {
    patterns.push(...listPlainCoefficientPatterns(building, inputs.exposure, site.exposureFactor));
  }
  const cases = patterns.flatMap((pattern) =>
    (pattern.isSymmetric ? ['left'] : ['left', 'right']).flatMap((side) =>
      internalPressures.map((internal) => ({
        ...orientPattern(pattern, side, building.span, site.pressure),
        internal,
      })),
    ),
  );
  if (inputs.includeRegulationWind) cases.push(...listRegulationCases(inputs, building, steps));
  return { site, cases: cases.map((windCase, index) => ({ id: `W${index + 1}`, ...windCase })) };
}

/**
 * Returns the mean net roof pressure between the plan positions `startX` and `endX`. The interval lies either within
 * the span or on an overhang, whose soffit takes the external pressure of the wall below it.
 */
export function getNetRoofPressure(windCase, span, startX, endX) {
  const middleX = (startX + endX) / 2;
  if (middleX < 0) return windCase.leftRoof - windCase.leftWall;
  if (middleX > span) return windCase.rightRoof - windCase.rightWall;
  const leftFraction = clamp((windCase.roofBoundary - startX) / (endX - startX), 0, 1);
  return interpolate(windCase.rightRoof, windCase.leftRoof, leftFraction) - windCase.internal;
}

/** Returns `wind` with only the cases in `windCaseIds`, or with all of them if it is undefined. */
export function selectWindCases(wind, windCaseIds) {
  return windCaseIds ? { ...wind, cases: wind.cases.filter((windCase) => windCaseIds.includes(windCase.id)) } : wind;
}
