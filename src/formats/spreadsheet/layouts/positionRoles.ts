import { type CellReader, isAmount, isKnownEntry } from '../cells/cellReader';
import { listCells } from '../grid/grid';
import type { HeaderRole } from '../words/sheetWordTable';
import type { Block } from './block';
import { isEdgeRole } from './readSlot';

/** Numbers in a day's second position, after whole shifts in its first, are the lengths of those shifts. */
function hasLengthsAt({ dayLines, body }: Block, position: number, reader: CellReader): boolean {
  const startsDay = (index: number): boolean =>
    dayLines.some((line) => line[index] && line[index] !== line[index - 1]);
  if (startsDay(position) || !startsDay(position - 1)) return false;
  const textsBeforeAmounts = body.flatMap(
    (line) => (isAmount(line[position]?.text ?? '') && line[position - 1]?.text) || [],
  );
  return (
    textsBeforeAmounts.length > 0 &&
    !textsBeforeAmounts.some((text) => reader.readTime(text) && !isKnownEntry(text, reader))
  );
}

/** Before a known end, an unknown header is the start, and after a known start it is the end. */
export function inferEdgeRoles(roles: readonly (HeaderRole | undefined)[]): (HeaderRole | undefined)[] {
  const [hasStart, hasEnd] = [roles.includes('start'), roles.includes('end')];
  return roles.map((role, index) => {
    if (role) return role;
    if (!hasStart && roles[index + 1] === 'end') return 'start';
    return !hasEnd && roles[index - 1] === 'start' ? 'end' : undefined;
  });
}

function hasMostlyEntriesAt({ body }: Block, position: number, reader: CellReader): boolean {
  const cells = listCells(body.map((line) => line[position])).filter(
    ({ text }) => reader.readEntry(text).kind !== 'blank',
  );
  return cells.filter(({ text }) => isKnownEntry(text, reader)).length * 2 > cells.length;
}

export function listPositionRoles(block: Block, reader: CellReader): (HeaderRole | undefined)[] {
  const { band, subheaders } = block;
  const roles = (band[0] ?? []).map((_, position) => {
    const subheaderRoles = listCells(subheaders.map((line) => line[position])).map(
      ({ text }) => reader.matchWords(text).role,
    );
    const bandRoles = listCells(band.map((line) => line[position])).map(
      ({ text }) => reader.matchWords(reader.readDayLabel(text)?.remainder ?? text).exactRole,
    );
    const headerRole = [...subheaderRoles.reverse(), ...bandRoles].find((role) => role && role !== 'date');
    return headerRole ?? (hasLengthsAt(block, position, reader) ? 'hours' : undefined);
  });
  if (roles.some((role) => isEdgeRole(role) || role === 'shift')) return inferEdgeRoles(roles);
  // "Poste" is a job or a shift.
  return roles.map((role, position) =>
    role === 'detail' && hasMostlyEntriesAt(block, position, reader) ? 'shift' : role,
  );
}
