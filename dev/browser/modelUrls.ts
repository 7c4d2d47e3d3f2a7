/** dev/publishModel.ts writes these three files under dev/public. */
export const MODEL_URL = '/model/shift-reader.gguf';
export const RELEASE_URL = '/model/release.json';
export const WASM_URL = '/model/wllama.wasm';
