import type { CellReader } from '../cells/cellReader';
import { type Cell, type Line, listCells } from '../grid/grid';
import { isNameRole, listPossibleNames } from './names';

/** The name in "Employee: Ana", which may be one cell or two. */
function findLabelledName(row: Line, reader: CellReader): Cell | undefined {
  const [first, second] = listCells(row);
  const [label = '', name = ''] = first?.text.split(/[:：]/) ?? [];
  if (!first || !isNameRole(reader.matchWords(label).role)) return undefined;
  const cell = name.trim() === '' ? second : { ...first, text: name.trim() };
  return listPossibleNames([cell], reader).length > 0 ? cell : undefined;
}

function findLoneName(row: Line, reader: CellReader): Cell | undefined {
  const cells = listCells(row);
  return cells.length === 1 && listPossibleNames(cells, reader).length > 0 ? cells[0] : undefined;
}

/** For a list with each name as a heading over that person's rows: the other rows, with the name as a last cell. */
export function appendHeadingNames(
  body: readonly Line[],
  rowsAbove: readonly Line[],
  reader: CellReader,
): Line[] {
  // Above the header, a text without a label is a title.
  let nameCell = listCells(rowsAbove.map((row) => findLabelledName(row, reader))).at(-1);
  const hasLabels = nameCell !== undefined || body.some((row) => findLabelledName(row, reader));
  const findName = hasLabels ? findLabelledName : findLoneName;
  return body.flatMap((row) => {
    const heading = findName(row, reader);
    nameCell = heading ?? nameCell;
    return heading ? [] : [[...row, nameCell]];
  });
}
