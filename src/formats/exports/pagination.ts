/** In em, at the upper end of what system fonts use. */
const DEFAULT_CHARACTER_WIDTH = 0.6;
const SPACE_WIDTH = 0.32;
const CHARACTER_WIDTHS = [
  { pattern: /[ :.,il]/g, width: SPACE_WIDTH },
  { pattern: /[\p{Lu}mw]/gu, width: 0.85 },
  // Chinese, Japanese and Korean.
  { pattern: /[\u2E80-\uD7AF\uFF00-\uFF20]/g, width: 1 },
];

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function estimateWidth(text: string): number {
  const corrections = CHARACTER_WIDTHS.map(
    ({ pattern, width }) => (text.match(pattern)?.length ?? 0) * (width - DEFAULT_CHARACTER_WIDTH),
  );
  return text.length * DEFAULT_CHARACTER_WIDTH + sumValues(corrections);
}

/** Pages are split before any text is drawn, so wrapping is estimated. `lineWidth` is in em. */
export function estimateLineCount(text: string, lineWidth: number): number {
  if (estimateWidth(text) <= lineWidth) return 1;
  let lineCount = 0;
  let freeWidth = 0;
  for (const wordWidth of text.split(' ').map(estimateWidth)) {
    if (wordWidth > freeWidth) {
      const wordLineCount = Math.ceil(wordWidth / lineWidth);
      lineCount += wordLineCount;
      freeWidth = wordLineCount * lineWidth;
    }
    freeWidth -= wordWidth + SPACE_WIDTH;
  }
  return lineCount;
}

/** Fills each page in order. An item taller than `pageHeight` gets a page of its own. */
export function fillPages<Item extends { height: number }>(
  items: readonly Item[],
  pageHeight: number,
): Item[][] {
  const pages: Item[][] = [];
  let freeHeight = 0;
  for (const item of items) {
    const page = pages.at(-1);
    if (page && item.height <= freeHeight) {
      page.push(item);
      freeHeight -= item.height;
    } else {
      pages.push([item]);
      freeHeight = pageHeight - item.height;
    }
  }
  return pages;
}

/** As few pages as `fillPages` gives, but of similar height, so that the last is not a single row. */
export function balancePages<Item extends { height: number }>(
  items: readonly Item[],
  pageHeight: number,
): Item[][] {
  const pages = fillPages(items, pageHeight);
  const heightStep = pageHeight / 50;
  const meanHeight = sumValues(items.map(({ height }) => height)) / pages.length;
  for (let height = meanHeight; height < pageHeight; height += heightStep) {
    const balancedPages = fillPages(items, height);
    if (balancedPages.length === pages.length) return balancedPages;
  }
  return pages;
}
