// Matches the free text of a drafted item to the price list. Text that does not settle the price matches nothing.
import { selectRebarPrice } from '@saoek/engine/boq/priceList.js';
import { CONCRETE_GRADES } from '@saoek/engine/calculators/foundation/materials.js';

function selectConcretePrice(description) {
  const strength = Number(/\b(\d{3})\s*(ksc|กก)/i.exec(description)?.[1]);
  if (/cube|ลูกบาศก์(?!เมตร)/i.test(description)) return `concrete${strength}`;
  // Drawings give the cylinder strength unless they say otherwise.
  return `concrete${CONCRETE_GRADES[`cylinder${strength}`]?.cube}`;
}

const BAR_SIZE = /\b[DR]B\s?(\d{1,2})\b/i;

// The first rule that matches a description, and whose price has the item's unit, applies.
const RULES = [
  [/demoli|stainless|alumin|รื้อ|สแตนเลส|สเตนเลส|อลูมิเนียม|อะลูมิเนียม/i, () => null],
  [/excavat|ขุดดิน/i, () => 'excavationDeep'],
  [/lean|blinding|คอนกรีตหยาบ/i, () => 'leanConcrete'],
  [/\bsand\b|ทราย(หยาบ|รอง)/i, () => 'sand'],
  [/formwork|ไม้แบบ|แบบหล่อ/i, () => 'formwork'],
  [/concrete (roof )?tile|กระเบื้อง(หลังคา)?คอนกรีต/i, () => 'concreteTile'],
  [/concrete|คอนกรีต/i, selectConcretePrice],
  [/tie wire|ลวดผูก/i, () => 'tieWire'],
  [BAR_SIZE, (description) => selectRebarPrice(Number(BAR_SIZE.exec(description)[1]))],
  [/rust|กันสนิม/i, () => 'paint'],
  [/lipped|ตัวซี|\bC[- ]?\d{2,3}\s*[x×]/i, () => 'lippedChannel'],
  [/truss|โครงถัก/i, () => 'trussSteel'],
  [/structural steel|เหล็กรูปพรรณ|เหล็กกล่อง|\b(SHS|RHS|CHS|WF|H)[- ]?\d{2,3}/i, () => 'frameSteel'],
  [/(metal sheet|เมทัลชีท).*(\bPU\b|insulat|ฉนวน)|insulated metal sheet/i, () => 'insulatedSheet'],
  [/metal sheet|เมทัลชีท/i, () => 'metalSheet'],
  [/ลอนคู่|corrugated fib(re|er)[- ]cement/i, () => 'fibreCement'],
];

/** Returns the id of the price for `{ description, unit }`, or null. */
export function matchPrice(priceList, { description, unit }) {
  const candidateIds = RULES.filter(([pattern]) => pattern.test(description)).map(([, selectPrice]) =>
    selectPrice(description),
  );
  return candidateIds.find((priceId) => priceId === null || priceList.get(priceId)?.unit === unit) ?? null;
}
