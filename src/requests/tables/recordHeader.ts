import type { RequestContext } from '../mentions';
import { type ColumnRole, getColumnRole, isDittoMark } from '../words/columnHeadings';
import { hasMention } from './cellTypes';
import { expandDayLabels } from './dayLabels';
import {
  foldCell,
  type Fragment,
  hasDigits,
  hasWords,
  joinFragments,
  type RowWriter,
  splitFragment,
} from './fragment';

const DAY_LIST_SEPARATOR = /[,、，・·/] ?/g;
/** "13:00" or "1-2". A break of which only the length is known cannot be placed. */
const TWO_NUMBERS = /\d\D+\d/;

interface Field {
  /** Undefined under a heading that is not listed. */
  role: ColumnRole | undefined;
  heading: Fragment;
  cell: Fragment;
}

function writeDay({ cell }: Field, fields: readonly Field[], context: RequestContext): Fragment[] {
  const hasDate = fields.some((other) => other.role === 'day' && hasDigits(other.cell));
  if (hasDate && !hasDigits(cell)) return [];
  const days = expandDayLabels(
    hasDigits(cell) ? [cell] : splitFragment(cell, DAY_LIST_SEPARATOR),
    context.language,
  );
  return joinFragments(
    days.map((day) => [day]),
    ', ',
  );
}

/** The first start goes with the first end, in whichever order their columns are, and the second with the second. */
function writeRangePart(field: Field, fields: readonly Field[], context: RequestContext): Fragment[] {
  const { role, heading, cell } = field;
  const index = fields.filter((other) => other.role === role).indexOf(field);
  const partner = fields.filter((other) => other.role === (role === 'start' ? 'end' : 'start'))[index]?.cell;
  if (!hasWords(partner)) return hasDigits(cell) ? joinFragments([[heading], [cell]], ' ') : [cell];
  if (role === 'end') return [];
  if (partner.text === cell.text) return [cell];
  return joinFragments([[cell], [partner]], hasMention(cell, ['person'], context) ? ' → ' : ' - ');
}

function writeField(field: Field, fields: readonly Field[], context: RequestContext): Fragment[] {
  const { role, heading, cell } = field;
  switch (role) {
    case 'plain':
      return [cell];
    case 'day':
      return writeDay(field, fields, context);
    case 'start':
    case 'end':
      return writeRangePart(field, fields, context);
    case 'break':
      return TWO_NUMBERS.test(foldCell(cell)) ? joinFragments([[heading], [cell]], ' ') : [];
    case 'former':
      return hasMention(cell, ['day', 'person'], context) ? [{ ...cell, text: `${cell.text} →` }] : [];
    case 'detail':
      return hasMention(cell, ['preset', 'person'], context) ? [cell] : [];
    case undefined:
      // The heading may say what is asked for: "Day off", "Covered by".
      return hasMention(heading, ['stranger'], context) ? [cell] : joinFragments([[heading], [cell]], ': ');
  }
}

/** For a header such as "Name | Day | In | Out | Room", a writer of rows such as "Ana | Mon | 9:00 - 17:00". */
export function readRecordHeader(
  header: readonly Fragment[],
  minListedHeadingCount: number,
  context: RequestContext,
): RowWriter | undefined {
  const listedRoles = header.map((cell) => getColumnRole(foldCell(cell)));
  if (listedRoles.filter(Boolean).length < minListedHeadingCount || header.some(hasDigits)) return undefined;
  if (
    header.some((cell, index) =>
      hasMention(cell, listedRoles[index] ? ['person'] : ['person', 'day'], context),
    )
  )
    return undefined;
  // "Lunch" heads the people on that shift when a preset has that name.
  const columns = header.map((heading, index) => {
    const isPreset = listedRoles[index] === 'break' && hasMention(heading, ['preset'], context);
    // A capital inside a line would suggest a name.
    return {
      heading: { ...heading, text: foldCell(heading) },
      role: isPreset ? undefined : listedRoles[index],
    };
  });

  let fieldsAbove: Field[] = [];
  return (cells) => {
    const fields = columns.flatMap((column, index) => {
      const cell = cells[index];
      if (!cell) return [];
      const repeatedCell = isDittoMark(foldCell(cell)) ? fieldsAbove[index]?.cell : undefined;
      return [{ ...column, cell: { ...cell, text: (repeatedCell ?? cell).text } }];
    });
    fieldsAbove = fields;
    const filledFields = fields.filter(({ cell }) => hasWords(cell));
    return joinFragments(
      filledFields.map((field) => writeField(field, fields, context)),
      ' | ',
    );
  };
}
