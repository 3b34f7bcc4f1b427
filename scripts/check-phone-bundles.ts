import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const DEV_SOURCE = /^\/?(dev|test|e2e|bench)\//;

/** Fails unless the source map of platform's export lists the app's code and no dev code. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources: string[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
  if (!sources.includes('/src/root.tsx'))
    throw new Error(`The ${platform} source map does not list /src/root.tsx`);

  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

checkBundle('android');
checkBundle('ios');
