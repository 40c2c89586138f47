/** Weight of the covering alone in kPa of sloped area, and its least pitch in degrees. */
export const ROOFING_TYPES = {
  metalSheet: { deadLoad: 0.05, minimumPitch: 5 },
  insulatedSheet: { deadLoad: 0.1, minimumPitch: 5 },
  fibreCement: { deadLoad: 0.2, minimumPitch: 15 },
  concreteTile: { deadLoad: 0.53, minimumPitch: 17 },
  clayTile: { deadLoad: 0.54, minimumPitch: 17 },
};

/** Clause 11 of the 2566 regulation, in kPa. */
export const MINIMUM_ROOF_LIVE_LOAD = 0.49;

/** Span divisors of the 2567 notification, clause 8, by ceiling type. A cantilever's span is twice its length. */
export const DEFLECTION_LIMITS = {
  none: { live: 180, wind: 180, total: 120 },
  other: { live: 240, wind: 240, total: 180 },
  plaster: { live: 360, wind: 360, total: 240 },
};
