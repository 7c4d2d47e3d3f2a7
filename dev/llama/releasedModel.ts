import { join } from 'node:path';

export const RELEASED_MODEL_PATH = join(__dirname, '../../model/shift-reader.gguf');
