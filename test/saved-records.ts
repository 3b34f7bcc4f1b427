import { ldlTool } from '@/domain/tools/ldl';
import { writeCodeLog } from '@/storage/code-logs';
import { insertCalculation } from '@/storage/saved-calculations';

import { TEST_NOW } from './evaluate';
import { createFakeServices } from './fake-services';
import { openDatabase } from './sqlite';
import { createSampleCalculation, createSampleCodeLog } from '../dev/sample-records';

/** Creates an LDL of 139 mg/dL (220, 45 and 180 mg/dL) with the id `ldl`, saved at TEST_NOW. */
function createCalculation(overrides = {}) {
  return { ...createSampleCalculation(ldlTool, TEST_NOW.getTime()), ...overrides };
}

/** Creates services whose database holds one record for each set of overrides. */
export async function createServicesWithRecords({ calculations = [], codeLogs = [] }) {
  const services = await createFakeServices();
  const database = await openDatabase(services.connection);
  for (const overrides of calculations)
    await insertCalculation(database, createCalculation(overrides));
  for (const { startedAtMs = TEST_NOW.getTime(), ...overrides } of codeLogs) {
    await writeCodeLog(database, { ...createSampleCodeLog(startedAtMs), ...overrides });
  }
  return services;
}
