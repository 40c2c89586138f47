// Runs a file of verification cases through the engine. Usage: npm run verify -- FILE
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runCase } from './runCases.mjs';

function readCases(file) {
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const { cases } = JSON.parse(new TextDecoder().decode(bytes));
  if (!Array.isArray(cases)) throw new TypeError('the top-level key "cases" must be an array');
  return cases;
}

function formatComparison({ name, actual, expected, deviation, pass }) {
  const actualText = typeof actual === 'number' ? actual.toPrecision(5) : actual;
  const deviationText = Number.isFinite(deviation) ? `, deviation ${(100 * deviation).toFixed(2)} %` : '';
  return `    ${name}: ${actualText}, expected ${expected}${deviationText}${pass ? '' : '  FAILED'}`;
}

const [file] = process.argv.slice(2);
let cases;
try {
  if (!file) throw new TypeError('usage: npm run verify -- FILE');
  cases = readCases(file);
} catch (error) {
  console.error(`Cannot read verification cases from ${file}: ${error.message}`);
  process.exit(1);
}

const counts = { passed: 0, failed: 0, skipped: 0 };
for (const verificationCase of cases) {
  const { status, reason, comparisons } = runCase(verificationCase);
  counts[status] += 1;
  console.log(`${status.padEnd(8)}${verificationCase.id}${reason ? `: ${reason}` : ''}`);
  for (const comparison of comparisons) console.log(formatComparison(comparison));
}
console.log(`${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`);
process.exitCode = counts.failed > 0 ? 1 : 0;
