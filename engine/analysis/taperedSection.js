// A tapered section is `{ start, end }`. Each holds the plates of a doubly symmetric I-section: `webHeight` (clear,
// between the flanges), `webThickness`, `flangeWidth` and `flangeThickness`. Every dimension varies linearly.
import { interpolate } from '../utils/numbers.js';

export function interpolatePlates({ start, end }, fraction) {
  return {
    webHeight: interpolate(start.webHeight, end.webHeight, fraction),
    webThickness: interpolate(start.webThickness, end.webThickness, fraction),
    flangeWidth: interpolate(start.flangeWidth, end.flangeWidth, fraction),
    flangeThickness: interpolate(start.flangeThickness, end.flangeThickness, fraction),
  };
}

export function sliceTaperedSection(taperedSection, startFraction, endFraction) {
  return {
    start: interpolatePlates(taperedSection, startFraction),
    end: interpolatePlates(taperedSection, endFraction),
  };
}

export function getPlateProperties({ webHeight, webThickness, flangeWidth, flangeThickness }) {
  const depth = webHeight + 2 * flangeThickness;
  return {
    area: 2 * flangeWidth * flangeThickness + webHeight * webThickness,
    momentOfInertia: (flangeWidth * depth ** 3 - (flangeWidth - webThickness) * webHeight ** 3) / 12,
  };
}
