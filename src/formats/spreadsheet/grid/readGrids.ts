import { BYTES_PER_MEGABYTE } from '../../bytes';
import { enforceLimit } from '../limits';
import { SheetRefusalError } from '../sheetRefusal';
import { detectContainer } from './detectContainer';
import { buildGrids, type Grid } from './grid';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';

export function readGrids(bytes: Uint8Array): Grid[] {
  enforceLimit('tooLarge', bytes.length / BYTES_PER_MEGABYTE);
  const container = detectContainer(bytes);
  if (container === 'compoundFile') throw new SheetRefusalError({ type: 'otherFormat' });
  return buildGrids(container === 'zip' ? readWorkbook(bytes) : [readCsv(bytes)]);
}
