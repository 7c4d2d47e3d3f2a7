// Puts the model, its size and checksum, and llama.cpp's WebAssembly build among the dev entry's static files.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { describeModel, RELEASED_MODEL_PATH } from '../plugins/withModelRelease';
import { MODEL_URL, RELEASE_URL, WASM_URL } from './browser/modelUrls';

const PUBLIC_DIRECTORY = join(__dirname, 'public');

const modelBytes = readFileSync(process.env.MODEL_FILE ?? RELEASED_MODEL_PATH);
mkdirSync(join(PUBLIC_DIRECTORY, dirname(MODEL_URL)), { recursive: true });
writeFileSync(join(PUBLIC_DIRECTORY, MODEL_URL), modelBytes);
writeFileSync(join(PUBLIC_DIRECTORY, RELEASE_URL), JSON.stringify(describeModel(modelBytes, MODEL_URL)));
copyFileSync(require.resolve('@wllama/wllama/esm/wasm/wllama.wasm'), join(PUBLIC_DIRECTORY, WASM_URL));
