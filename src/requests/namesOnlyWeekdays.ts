import { isBareWeekday } from './days/expressions';
import type { DayExpression } from './mentions';
import type { Draft } from './proposal';

function leavesWeekOpen(expression: DayExpression): boolean {
  switch (expression.kind) {
    case 'weekend':
      return expression.modifier === undefined;
    case 'range':
      return leavesWeekOpen(expression.from) && leavesWeekOpen(expression.to);
    case 'list':
      return expression.items.every(leavesWeekOpen);
    default:
      return isBareWeekday(expression);
  }
}

/** True when the request names days, and none of them says which week: "Monday", "Mon-Thu", "the weekend". */
export function namesOnlyWeekdays({ mentions }: Draft): boolean {
  const days = mentions.filter((mention) => mention.type === 'day');
  return days.length > 0 && days.every(({ expression }) => leavesWeekOpen(expression));
}
