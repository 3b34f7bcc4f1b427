import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { Tool } from '@/domain/tool/definition';

const TOOLS_DIRECTORY = path.join(__dirname, '../src/domain/tools');

/** Loads the tool of each directory in src/domain/tools, without the catalogue's components. */
export function loadTools(requireModule: (modulePath: string) => Record<string, Tool>): Tool[] {
  return readdirSync(TOOLS_DIRECTORY)
    .map((directoryName) => path.join(TOOLS_DIRECTORY, directoryName, 'index.ts'))
    .filter(existsSync)
    .flatMap((modulePath) => Object.values(requireModule(modulePath)));
}
