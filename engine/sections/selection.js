import { getColdFormedMaterial, getMaterial } from './grades.js';
import { getSection } from './library.js';

/** Returns the `section` of `sectionId` with the `material` that the grades in a calculator's inputs give it. */
export function selectSection({ steelGrade, coldFormedGrade }, sectionId) {
  const section = getSection(sectionId);
  const material = section.isColdFormed
    ? getColdFormedMaterial(coldFormedGrade, section)
    : getMaterial(steelGrade, section);
  return { section, material };
}

export function isHollowSection({ shape }) {
  return shape === 'rectangularHss' || shape === 'roundHss';
}
