import { ACI_318_CLAUSES } from './aci-318-19/clauses.js';
import { AISC_360_CLAUSES } from './aisc-360-16/clauses.js';
import { AISC_DG31_CLAUSES } from './aisc-dg31/clauses.js';
import { SCI_P355_CLAUSES } from './sci-p355/clauses.js';
import { AISC_DG25_CLAUSES } from './aisc-dg25/clauses.js';
import { AS_NZS_4600_CLAUSES } from './as-nzs-4600/clauses.js';
import { THAI_CLAUSES } from './thai/clauses.js';
import { FOUNDATION_CLAUSES } from './thai/foundationClauses.js';

// A clause id is a standard's prefix, a space, and a clause or equation number.
const STANDARDS = {
  AISC: { en: 'AISC 360-16', th: 'AISC 360-16' },
  DG31: { en: 'AISC Design Guide 31', th: 'AISC Design Guide 31' },
  P355: { en: 'SCI P355', th: 'SCI P355' },
  EC0: { en: 'EN 1990', th: 'EN 1990' },
  'EC3-1': { en: 'EN 1993-1-1', th: 'EN 1993-1-1' },
  'EC3-5': { en: 'EN 1993-1-5', th: 'EN 1993-1-5' },
  DG25: { en: 'AISC Design Guide 25', th: 'AISC Design Guide 25' },
  'AS/NZS': { en: 'AS/NZS 4600:2018', th: 'AS/NZS 4600:2018' },
  ACI: { en: 'ACI 318-19', th: 'ACI 318-19' },
  DPT: { en: 'DPT 1311-50', th: 'มยผ.1311-50' },
  MR: { en: 'Ministerial Regulation 2566', th: 'กฎกระทรวง พ.ศ. 2566' },
  MN: { en: 'Ministry Notification 2567', th: 'ประกาศกระทรวงมหาดไทย พ.ศ. 2567' },
  FR: { en: 'Foundation Regulation 2566', th: 'กฎกระทรวงฐานราก พ.ศ. 2566' },
  Model: { en: 'Analysis model', th: 'แบบจำลองโครงสร้าง' },
};

const CLAUSES = new Map(
  [
    ...AISC_360_CLAUSES,
    ...AISC_DG25_CLAUSES,
    ...AISC_DG31_CLAUSES,
    ...SCI_P355_CLAUSES,
    ...AS_NZS_4600_CLAUSES,
    ...ACI_318_CLAUSES,
    ...THAI_CLAUSES,
    ...FOUNDATION_CLAUSES,
  ].map(([id, en, th]) => {
    const [prefix, number] = id.split(' ');
    return [id, { id, number, standard: STANDARDS[prefix], summary: { en, th } }];
  }),
);

export function listClauses() {
  return [...CLAUSES.values()];
}

/**
 * Returns `{ id, number, standard, summary }` for a clause id, or for the clause that contains an equation id such as
 * `AISC E3-4`. `standard` and `summary` are keyed by language. Returns undefined for an unknown id.
 */
export function findClause(id) {
  return CLAUSES.get(id) ?? CLAUSES.get(id.replace(/-\d+[a-z]?$/, ''));
}
