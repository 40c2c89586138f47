// These clauses have no published case. The expected values come from a separate calculation, which integrates the
// tees in strips, for H 400×200×8×13 with Fy = 245 MPa and 400 mm openings at 580 mm unless a test says otherwise.
import { createCastellatedBeam, createCellularBeam } from '@saoek/engine/sections/expandedBeam.js';
import { getSection } from '@saoek/engine/sections/library.js';
import { createTee } from '@saoek/engine/sections/tee.js';
import {
  getSideswayBucklingStrength,
  getWebCripplingStrength,
  getWebYieldingStrength,
} from '@saoek/engine/standards/aisc-dg31/concentratedForces.js';
import { getTeeStrength } from '@saoek/engine/standards/aisc-dg31/vierendeel.js';
import { getCastellatedPostStrength, getCellularPostStrength } from '@saoek/engine/standards/aisc-dg31/webPost.js';
import { getEffectiveTeeDepth } from '@saoek/engine/standards/sci-p355/classification.js';
import {
  getLateralBucklingResistance,
  getTransverseResistance,
  getWebShearResistance,
} from '@saoek/engine/standards/sci-p355/member.js';
import {
  describeEquivalentOpening,
  getOpeningMomentResistance,
  getOpeningShearResistance,
  getVierendeelUtilization,
} from '@saoek/engine/standards/sci-p355/opening.js';
import { getPostBucklingResistance } from '@saoek/engine/standards/sci-p355/webPost.js';
import { expectRelativelyClose } from '../../support/assertions';

const TOLERANCE = 1e-3;
const beam = createCellularBeam(getSection('H-400x200x8x13'), { openingDiameter: 400, openingSpacing: 580 });
const innerBearing = { length: 100, isAtEnd: false };
const endBearing = { length: 100, isAtEnd: true };

test('the plastic neutral axis of a deep tee lies in its stem', () => {
  expectRelativelyClose(createTee(beam.parent, 400).Z, 608288, TOLERANCE);
});

describe('AISC Design Guide 31', () => {
  const material = { Fy: 245, E: 200000 };

  test.each([
    ['web yielding in the span', getWebYieldingStrength, innerBearing, 480200],
    ['web yielding at the end', getWebYieldingStrength, endBearing, 338100],
    ['web crippling in the span', getWebCripplingStrength, innerBearing, 428420],
    ['web crippling at the end', getWebCripplingStrength, endBearing, 214210],
    ['web crippling over a long end bearing', getWebCripplingStrength, { length: 200, isAtEnd: true }, 269140],
  ])('%s', (_name, getStrength, bearing, expected) => {
    expectRelativelyClose(getStrength(beam, material, bearing), expected, TOLERANCE);
  });

  test.each([
    [false, 70311],
    [true, 35155],
  ])('web sidesway buckling over 12 m with hasYielded %s', (hasYielded, expected) => {
    expectRelativelyClose(
      getSideswayBucklingStrength(beam, { unbracedLength: 12000, hasYielded }),
      expected,
      TOLERANCE,
    );
  });

  test('web sidesway buckling does not apply over 6 m', () => {
    expect(getSideswayBucklingStrength(beam, { unbracedLength: 6000, hasYielded: false })).toBeNull();
  });

  test('the 45° curves interpolate to 0.0938 at 2h/e = 6 and e/tw = 25', () => {
    const post = { parent: { tw: 4 }, cutAngle: 45, openingHeight: 600, postWidth: 100, cutProjection: 300 };
    expectRelativelyClose(getCastellatedPostStrength(post, material).criticalRatio, 0.0938, TOLERANCE);
  });

  test('a cellular post with Do/tw = 140 has no strength', () => {
    const post = { parent: { tw: 5 }, openingHeight: 700, spacing: 1000 };
    expect(getCellularPostStrength(post, material).designMoment).toBeLessThan(0);
  });

  describe('a tee with dt/tw = 30 and Fy = 345 MPa', () => {
    const cut = { openingHeight: 480, postWidth: 150, cutProjection: 140 };
    const slenderBeam = createCastellatedBeam({ d: 600, bf: 200, tf: 15, tw: 6 }, cut);
    const strength = getTeeStrength(slenderBeam, { Fy: 345, E: 200000 });

    test('loses stem area in compression', () => {
      expectRelativelyClose(strength.nominalCompression, 1271.4e3, TOLERANCE);
    });

    test('buckles its stem in bending', () => {
      expectRelativelyClose(strength.designMoment, 13.58e6, TOLERANCE);
    });
  });
});

describe('SCI P355', () => {
  const material = { Fy: 245, E: 210000, G: 81000 };
  const opening = describeEquivalentOpening(beam, material);
  const bracing = { unbracedLength: 3000, momentGradientFactor: 1 };

  test.each([
    ['bending at an opening', getOpeningMomentResistance(beam, material), 431.52e6],
    ['shear at an opening', getOpeningShearResistance(beam, material), 246.23e3],
    ['web-post buckling', getPostBucklingResistance(beam, material, 0.34).resistance, 203.4e3],
    ['lateral-torsional buckling over 3 m', getLateralBucklingResistance(beam, material, bracing), 337.31e6],
    ['shear of the solid web', getWebShearResistance(beam, material), 625.33e3],
    ['a transverse force in the span', getTransverseResistance(beam, material, innerBearing), 363.04e3],
    ['a transverse force at the end', getTransverseResistance(beam, material, endBearing), 209.02e3],
  ])('the resistance to %s', (_name, actual, expected) => {
    expectRelativelyClose(actual, expected, TOLERANCE);
  });

  test.each([
    ['low shear', { shear: 100e3, moment: 200e6 }, 0.5694],
    ['shear that thins the stem', { shear: 200e3, moment: 100e6 }, 1.1454],
  ])('Vierendeel bending under %s', (_name, actions, expected) => {
    expectRelativelyClose(getVierendeelUtilization(opening, material, actions), expected, TOLERANCE);
  });

  test('a slender stem is cut back to the Class 2 depth', () => {
    expectRelativelyClose(getEffectiveTeeDepth({ depth: 150, tf: 15, tw: 10 }, 600, { Fy: 400 }), 109.42, TOLERANCE);
  });

  test('a Class 3 flange makes the axial term of the Vierendeel interaction linear', () => {
    const wideBeam = createCellularBeam(getSection('H-294x302x12x12'), { openingDiameter: 300, openingSpacing: 430 });
    const wideOpening = describeEquivalentOpening(wideBeam, material);
    const getUtilization = (moment) => getVierendeelUtilization(wideOpening, material, { shear: 0, moment });
    expectRelativelyClose(getUtilization(200e6), 2 * getUtilization(100e6), 1e-9);
  });
});
