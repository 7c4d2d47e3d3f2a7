import type { RequestContext } from '../mentions';
import { hasMention } from './cellTypes';
import type { Fragment } from './fragment';

/** "U = Urlaub", "F=6.30-14", "В — выходной" */
const LEGEND_ENTRY =
  /(?:^|[,;、，(（:：/] ?)([^\s\d\p{Ll},;:=(]{1,3}) ?[=＝—] ?((?:[^,;、，=＝)）/.。\n]|\.\d)+)/gmu;

export type Legend = ReadonlyMap<string, string>;

/** What each code stands for, by the legend anywhere in `text`. */
export function readLegend(text: string, context: RequestContext): Legend {
  const legend = new Map<string, string>();
  for (const [, code = '', meaning = ''] of text.matchAll(LEGEND_ENTRY)) {
    const isUsed = text.split(/[\s|;,=＝、，(（:：]/).filter((word) => word === code).length > 1;
    if (isUsed && !hasMention({ text: code }, ['person', 'day'], context)) legend.set(code, meaning.trim());
  }
  return legend;
}

export function expandCode(cell: Fragment, legend: Legend): Fragment {
  return { ...cell, text: legend.get(cell.text) ?? cell.text };
}

/** A line of the legend with spaces in place of its entries, whose hours would otherwise look like shifts. */
export function blankLegend(line: Fragment, legend: Legend): Fragment {
  const isLegend = [...line.text.matchAll(LEGEND_ENTRY)].some(([, code = '']) => legend.has(code));
  return isLegend
    ? { ...line, text: line.text.replace(LEGEND_ENTRY, (entry) => ' '.repeat(entry.length)) }
    : line;
}
