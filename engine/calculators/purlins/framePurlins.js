// The purlins of a building of identical trusses or portal frames.
//
// `layout` is that of analysis.js, with the `lineCount` of purlins across the roof and the roof's `slopeLength` in m.
import { selectSection } from '../../sections/selection.js';
import { recordSteps } from '../../steps.js';
import { countIntervals } from '../../utils/numbers.js';
import { checkAnalyzedMember, describeMembers, getMemberViews, recordAnalyzedMemberSteps } from '../analyzedMember.js';
import { analyzePurlins } from './analysis.js';
import { derivePurlinLoads, listPurlinAssumptions, listSagRodQuantities } from './basis.js';

/** Returns the purlins' `checks`, `assumptions`, `group` for one bay, and the building's `steel` group and `sagRods`. */
export function designFramePurlins(inputs, layout) {
  const { building, span, lineCount, slopeLength } = layout;
  const sectionId = inputs.sections.purlins;
  const { name, Fy } = selectSection(inputs, sectionId).material;
  const group = { groupId: 'purlins', sectionId, material: name, yieldStress: Fy, length: lineCount * span };
  return {
    checks: analyzePurlins(inputs, layout).flatMap((purlin) => checkAnalyzedMember(purlin)),
    assumptions: listPurlinAssumptions(inputs, layout),
    group,
    steel: { ...group, length: lineCount * building.buildingLength },
    sagRods: listSagRodQuantities(inputs, countIntervals(building.buildingLength, span), slopeLength),
  };
}

/** Extends the `explanation` of a frame with its purlins. */
export function explainWithPurlins(explanation, inputs, layout) {
  const purlins = analyzePurlins(inputs, layout);
  const findPurlin = (memberId) => purlins.find(({ member }) => member.id === memberId);
  return {
    ...explanation,
    members: [...explanation.members, ...describeMembers(purlins)],
    getSteps: (check) =>
      check.groupId === 'purlins'
        ? recordSteps((steps) => recordAnalyzedMemberSteps(findPurlin(check.memberId), check, steps))
        : explanation.getSteps(check),
    getDerivations: () => [...explanation.getDerivations(), derivePurlinLoads(inputs, layout)],
    getViews(selection) {
      const purlin = findPurlin(selection.memberId);
      if (!purlin) return explanation.getViews(selection);
      return getMemberViews(purlin.plane, purlin.memberIndex, selection.combinationId);
    },
  };
}
