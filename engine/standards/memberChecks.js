// Checks a prismatic member by the standard of its section: AS/NZS 4600 if it is cold-formed, else AISC 360-16.
//
// aisc-360-16/memberChecks.js describes the member and its demands. A cold-formed member with a `bearingLength` in mm
// is also checked for web crippling at its ends and, with `hasPointLoads`, between them.
import { checkSteelMember, recordSteelMemberSteps } from './aisc-360-16/memberChecks.js';
import { checkColdFormedMember, recordColdFormedMemberSteps } from './as-nzs-4600/memberChecks.js';

/** The length in mm over which one member bears on another. */
export const BEARING_LENGTH = 30;

export function checkMember(member, demands) {
  return member.section.isColdFormed ? checkColdFormedMember(member, demands) : checkSteelMember(member, demands);
}

export function recordMemberSteps(member, demands, check, steps) {
  const recordSteps = member.section.isColdFormed ? recordColdFormedMemberSteps : recordSteelMemberSteps;
  recordSteps(member, demands, check, steps);
}
