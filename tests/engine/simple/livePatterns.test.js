import { calculateProject, getDefaultInputs } from '@saoek/engine';
import { expectRelativelyClose } from '../../support/assertions';
import { findMemberCheck } from '../../support/results';

const LIVE_LOAD = 10;
const RAFTER_SPACING = 3;
const SPAN = 4;
const LINE_LOAD = LIVE_LOAD * RAFTER_SPACING;

const flatRoof = {
  ...getDefaultInputs('simple'),
  roofShape: 'monoPitch',
  pitch: 1,
  lengthBays: [RAFTER_SPACING, RAFTER_SPACING],
  overhang: 0,
  endOverhang: 0,
  rafterSpacing: RAFTER_SPACING,
  purlinSpacing: 0.25,
  deadLoad: 0,
  liveLoad: LIVE_LOAD,
};

function getLargestLiveReaction({ patternedReactions }, supportId) {
  return Math.max(...patternedReactions.filter((row) => row.supportId === supportId).map((row) => row.forceY));
}

// The coefficients are those of the continuous beam tables, such as Table 3-23 of the AISC Manual. The tolerances on
// moments cover the self-weight, which is about 1 % of this live load.
describe('three equal spans', () => {
  const result = calculateProject('simple', { ...flatRoof, widthBays: [SPAN, SPAN, SPAN] });

  test('an interior support takes 1.2wL, from the two spans beside it', () => {
    expectRelativelyClose(getLargestLiveReaction(result, 'B2'), 1.2 * LINE_LOAD * SPAN, 0.005);
  });

  test('the rafter hogs by 0.117wL² over an interior support', () => {
    expectRelativelyClose(findMemberCheck(result, 'R1', 'hogging').demand, 1.7 * 0.117 * LINE_LOAD * SPAN ** 2, 0.02);
  });

  test('an end span sags by 0.101wL², with the middle span unloaded', () => {
    expectRelativelyClose(findMemberCheck(result, 'R1', 'sagging').demand, 1.7 * 0.101 * LINE_LOAD * SPAN ** 2, 0.02);
  });
});

test('an interior support of four equal spans takes 1.223wL', () => {
  const result = calculateProject('simple', { ...flatRoof, widthBays: [SPAN, SPAN, SPAN, SPAN] });
  expectRelativelyClose(getLargestLiveReaction(result, 'D2'), 1.223 * LINE_LOAD * SPAN, 0.005);
});

test('live load on the overhangs does not relieve the span between them', () => {
  const result = calculateProject('simple', { ...flatRoof, widthBays: [SPAN], overhang: 1 });
  expectRelativelyClose(findMemberCheck(result, 'R2', 'sagging').demand, (1.7 * LINE_LOAD * SPAN ** 2) / 8, 0.02);
});
