import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Source maps name each file from the repository root, with a leading slash. */
const PRODUCTION_ENTRY = '/index.tsx';
const DEV_DIRECTORY = '/dev/';

function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

const exportDirectory = process.argv[2];
for (const platform of ['ios', 'android']) {
  const sources = listSources(path.join(exportDirectory, '_expo/static/js', platform));
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const devSources = sources.filter((source) => source.startsWith(DEV_DIRECTORY));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
