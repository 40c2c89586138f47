import { getMaterial } from '@saoek/engine/sections/grades.js';
import { getSection } from '@saoek/engine/sections/library.js';
import { getCompressiveStrength } from '@saoek/engine/standards/aisc-360-16/compression.js';
import { checkSteelMember } from '@saoek/engine/standards/aisc-360-16/memberChecks.js';
import { runCase } from '../../../scripts/verify/runCases.mjs';
import steelCases from '../../fixtures/steel-cases.json';
import { expectRelativelyClose } from '../../support/assertions';
import { testVerificationCases } from '../../support/verification';

const memberCases = steelCases.cases.filter(({ id }) => /^aisc-[D-H]/.test(id));

describe('published examples', () => {
  testVerificationCases(memberCases, [
    'aisc-D.1',
    'aisc-D.2',
    'aisc-D.6',
    'aisc-E.7',
    'aisc-E.8',
    'aisc-F.10',
    'aisc-G.8B',
  ]);
});

test('a case with a wrong expected value fails verification', () => {
  const original = memberCases.find(({ id }) => id === 'aisc-E.9');
  expect(runCase({ ...original, expected: { designStrength: 600 } }).status).toBe('failed');
});

function createMember(sectionId, settings = {}) {
  const section = getSection(sectionId);
  const lengths = { lengthX: 2000, lengthY: 2000, lengthZ: 2000, saggingLength: 2000, hoggingLength: 2000 };
  return { id: 'M1', groupId: 'test', section, material: getMaterial('SS400', section), ...lengths, ...settings };
}

function findCheck(member, demand, checkName) {
  const demands = [{ combination: 'C1', tension: 0, compression: 0, sagging: 0, hogging: 0, shear: 0, ...demand }];
  return checkSteelMember(member, demands).find((check) => check.checkName === checkName);
}

test('compression above the Euler load fails with the cause', () => {
  const check = findCheck(createMember('SHS-25x25x2'), { compression: 1e5, sagging: 1 }, 'compressionWithBending');
  expect(check).toMatchObject({ pass: false, cause: 'buckling' });
});

test('a NaN demand fails', () => {
  expect(findCheck(createMember('SHS-50x50x2.3'), { compression: NaN }, 'compression').pass).toBe(false);
});

test('a slot weld shorter than the tube depth fails with the cause', () => {
  const member = createMember('SHS-100x100x4', { gusset: { weldLength: 90, slotWidth: 12 } });
  expect(findCheck(member, { tension: 1000 }, 'tension')).toMatchObject({ pass: false, cause: 'weldTooShort' });
});

test('the flexural-torsional stress of an equal angle matches the closed form E4-3', () => {
  const member = createMember('L-50x50x3', { lengthX: 400, lengthY: 400, material: { E: 200000, G: 77200, Fy: 400 } });
  const { A, J, rw, rz, wo } = member.section;
  const roSquared = wo ** 2 + rw ** 2 + rz ** 2;
  const H = 1 - wo ** 2 / roSquared;
  const flexural = (Math.PI ** 2 * 200000) / (400 / rw) ** 2;
  const torsional = (77200 * J) / (A * roSquared);
  const sum = flexural + torsional;
  const expected = (sum / (2 * H)) * (1 - Math.sqrt(1 - (4 * flexural * torsional * H) / sum ** 2));
  expectRelativelyClose(getCompressiveStrength(member).flexuralTorsionalBucklingStress, expected, 1e-6);
});
