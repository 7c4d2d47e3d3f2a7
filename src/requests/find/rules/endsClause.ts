import type { Chart, Item } from '../chart';

/** False for the Saturday of "Fri 22-6 Sat off" and of "Fri 22-6 Sat, Sun off". */
export function endsClause({ next }: Item, chart: Chart): boolean {
  const [comma] = chart.listItemsAt('comma', next);
  return comma ? !chart.hasItemAt('day', comma.next) : /^[.;!]?$/.test(chart.text.folded.charAt(next));
}
