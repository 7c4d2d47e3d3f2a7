import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigPlugin } from 'expo/config-plugins';
import Joi from 'joi';

import type { ModelRelease } from '../src/ports/model';

export const RELEASED_MODEL_PATH = join(__dirname, '../model/shift-reader.gguf');
const RELEASED_MODEL_NAME = 'Shift Reader';

interface ModelVariables {
  MODEL_URL?: string;
  MODEL_NAME?: string;
  MODEL_SIZE_BYTES?: number;
  MODEL_SHA256?: string;
}

const variablesSchema = Joi.object<ModelVariables>({
  MODEL_URL: Joi.string().empty('').uri({ scheme: 'https' }),
  MODEL_NAME: Joi.string().empty(''),
  MODEL_SIZE_BYTES: Joi.number().empty('').integer().positive(),
  MODEL_SHA256: Joi.string().empty('').hex().length(64).lowercase(),
})
  .and('MODEL_NAME', 'MODEL_SIZE_BYTES', 'MODEL_SHA256')
  .with('MODEL_NAME', 'MODEL_URL')
  .label('environment');

export function describeModel(bytes: Uint8Array, url: string): ModelRelease {
  return {
    displayName: RELEASED_MODEL_NAME,
    url,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

/**
 * The model that a build offers. `MODEL_URL` alone means the released file; the other three
 * variables describe a different GGUF. Without `MODEL_URL` the build offers none.
 */
export function readModelRelease(environment: Record<string, string | undefined>): ModelRelease | undefined {
  const result = variablesSchema.validate({ ...environment }, { stripUnknown: true });
  // Joi's own error holds the whole environment, which must not reach a build log.
  if (result.error) throw new Error(result.error.message);
  const {
    MODEL_URL: url,
    MODEL_NAME: displayName,
    MODEL_SIZE_BYTES: sizeBytes,
    MODEL_SHA256: sha256,
  } = result.value;
  if (!url) return undefined;
  if (displayName && sizeBytes && sha256) return { displayName, url, sizeBytes, sha256 };
  return describeModel(readFileSync(RELEASED_MODEL_PATH), url);
}

const withModelRelease: ConfigPlugin = (config) => ({
  ...config,
  extra: { ...config.extra, modelRelease: readModelRelease(process.env) },
});

export default withModelRelease;
