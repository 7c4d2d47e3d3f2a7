/** Neighbours differ in hue, since people get these in order. */
export const PALETTE = {
  blue: '#2F6FED',
  orange: '#EE7A1B',
  green: '#2E9E4F',
  pink: '#E2498F',
  purple: '#8A4FE0',
  teal: '#12A09A',
  red: '#DE3F38',
  yellow: '#D9A906',
  indigo: '#4B49B8',
  lime: '#82AD17',
  sky: '#1FA6E0',
  brown: '#96623C',
} as const;

export type ColorName = keyof typeof PALETTE;

/** The first swatch among those that the fewest active people have. */
export function pickLeastUsedColor(employees: readonly { colorHex: string; archived: boolean }[]): string {
  const countUses = (colorHex: string): number =>
    employees.filter((employee) => !employee.archived && employee.colorHex === colorHex).length;
  const colors = Object.values(PALETTE);
  const useCounts = colors.map(countUses);
  return colors[useCounts.indexOf(Math.min(...useCounts))] ?? PALETTE.blue;
}
