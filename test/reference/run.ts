import { readFileSync } from 'node:fs';
import path from 'node:path';

/** In these files an expected null means "no result". In the others it asserts nothing. */
const STRICT_NULL_FILES = ['ldl', 'growth', 'fenton', 'phototherapy'];
const FLOAT_TOLERANCE = 1e-9;

function matchesExpected(actual, expected, tolerance) {
  if (typeof expected !== 'number') return JSON.stringify(actual) === JSON.stringify(expected);
  return typeof actual === 'number' && Math.abs(actual - expected) <= tolerance + FLOAT_TOLERANCE;
}

/** Runs one case through adapters/<toolId>.ts, or adapters/<file name>.ts, and lists its mismatches. */
async function listMismatches({ toolId, inputs, expected, tolerance }, fileName) {
  const { calculateCase } = await import(`./adapters/${toolId ?? fileName}.ts`);
  const actual = calculateCase(inputs);
  return Object.entries(expected)
    .filter(([, expectedValue]) => expectedValue !== null || STRICT_NULL_FILES.includes(fileName))
    .filter(([key, expectedValue]) => !matchesExpected(actual[key], expectedValue, tolerance))
    .map(([key, expectedValue]) => `${key}: expected ${expectedValue}, received ${actual[key]}`);
}

async function runCaseFiles(filePaths: string[]) {
  if (filePaths.length === 0) throw new Error('Usage: npm run test:reference -- <case files>');
  const counts = { passed: 0, failed: 0 };
  for (const filePath of filePaths) {
    const fileName = path.basename(filePath, '.json');
    for (const [index, referenceCase] of JSON.parse(readFileSync(filePath, 'utf8')).entries()) {
      const mismatches = await listMismatches(referenceCase, fileName).catch((error) => [
        error.message.split('\n')[0],
      ]);
      counts[mismatches.length === 0 ? 'passed' : 'failed']++;
      for (const mismatch of mismatches)
        console.error(`${referenceCase.toolId ?? fileName}[${index}] ${mismatch}`);
    }
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  process.exitCode = counts.failed === 0 ? 0 : 1;
}

void runCaseFiles(process.argv.slice(2));
