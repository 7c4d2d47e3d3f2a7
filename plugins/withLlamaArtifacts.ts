import { execSync } from 'node:child_process';

import { type ConfigPlugin, type Mod, withDangerousMod } from 'expo/config-plugins';

/** llama.rn's own command verifies and caches the archives, and honours `RNLLAMA_SKIP_POSTINSTALL=1`. */
const downloadArtifacts: Mod<unknown> = (config) => {
  execSync('npx --no llama-rn-download-artifacts', { cwd: config.modRequest.projectRoot, stdio: 'inherit' });
  return config;
};

/**
 * Fetches llama.rn's native libraries at prebuild, because .npmrc turns install scripts off.
 * Without them an Android build succeeds and then cannot load any model.
 */
const withLlamaArtifacts: ConfigPlugin = (config) => {
  const configWithAndroidMod = withDangerousMod(config, ['android', downloadArtifacts]);
  return withDangerousMod(configWithAndroidMod, ['ios', downloadArtifacts]);
};

export default withLlamaArtifacts;
