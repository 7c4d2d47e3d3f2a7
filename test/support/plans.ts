/** Reads a plan in the examples' notation: "off P1 D2 ; cover P1 P3 D2". */
export function parsePlanText(text) {
  return text === '' ? [] : text.split(' ; ').map((step) => step.split(' '));
}

export function formatPlan(plan) {
  return plan.map((step) => step.join(' ')).join(' ; ');
}
