import { execSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

const REPOSITORY_ROOT = join(__dirname, '../..');

/** Without dev/ and test/, which a release must not need. The speech library is copied because prebuild patches it. */
const COPIED_PATHS = [
  'app.config.ts',
  'eas.json',
  'package.json',
  'index.ts',
  'assets',
  'plugins',
  'node_modules/expo-speech-recognition',
];

/** Runs `expo prebuild` on a copy of the app under `temporaryDirectory`, and returns the copy's path. */
export function generateProjects(temporaryDirectory) {
  const projectDirectory = join(temporaryDirectory, 'project');
  for (const path of COPIED_PATHS)
    cpSync(join(REPOSITORY_ROOT, path), join(projectDirectory, path), { recursive: true });
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(temporaryDirectory, 'node_modules'), 'junction');
  execSync('npx --no -- expo prebuild --no-install', {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      RNLLAMA_SKIP_POSTINSTALL: '1',
      MODEL_URL: '',
    },
  });
  return projectDirectory;
}
