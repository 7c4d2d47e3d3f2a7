// Reads the source maps of `expo export`, and fails if a phone bundle holds development or test code.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = join(__dirname, '../dist/_expo/static/js');
const APP_SOURCE = '/src/App.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

function listSources(platform: string): string[] {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listSources(platform);
  // If Metro spelt paths differently, `FORBIDDEN_SOURCE` would match nothing and the check would always pass.
  if (!sources.includes(APP_SOURCE))
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
