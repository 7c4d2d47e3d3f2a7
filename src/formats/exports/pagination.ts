/** Widths in em, at the upper end of what system fonts use. */
const DEFAULT_CHARACTER_WIDTH = 0.6;
const CAPITAL_WIDTH = 0.8;
const FULL_WIDTH = 1;
const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function estimateWidth(word: string): number {
  const capitalCount = word.match(/\p{Lu}/gu)?.length ?? 0;
  const fullWidthCount = word.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  const otherCount = word.length - capitalCount - fullWidthCount;
  return capitalCount * CAPITAL_WIDTH + fullWidthCount * FULL_WIDTH + otherCount * DEFAULT_CHARACTER_WIDTH;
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
    freeWidth -= wordWidth + DEFAULT_CHARACTER_WIDTH;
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
