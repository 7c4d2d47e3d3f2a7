import escapeHtml from 'escape-html';

import type { Formatter } from '../../i18n/formatter';
import type { Timestamp } from '../../schedule/types';
import { describePageStamp } from './describeRota';
import {
  hasNights,
  type Paper,
  PDF,
  type PdfBlock,
  type PdfPage,
  type PdfRow,
  type PdfTable,
} from './pdfLayout';

/** Nights and pending entries differ by border and by text, since a printer may drop backgrounds. */
const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    color: #000; font: ${PDF.smallFontSize}px/${PDF.smallLineHeight}px -apple-system, Roboto, "Noto Sans", sans-serif;
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact;
  }
  .page { padding: ${PDF.margin}px ${PDF.margin}px 0; }
  .page + .page { page-break-before: always; }
  header, footer { display: flex; justify-content: space-between; align-items: center; gap: 16px; }
  header { min-height: ${PDF.headingHeight}px; font-size: 18px; line-height: 18px; font-weight: 700; }
  .dates { flex: none; }
  table { width: 100%; margin-bottom: ${PDF.tableGap}px; border-collapse: collapse; table-layout: fixed; }
  tbody { page-break-inside: avoid; }
  th, td { padding: 0; border: 1px solid #777; text-align: center; }
  th, .hours { font-size: ${PDF.fontSize}px; line-height: ${PDF.lineHeight}px; font-weight: 600; }
  thead tr { height: ${PDF.dayHeaderHeight}px; border-bottom: 2px solid #000; }
  thead td { width: ${PDF.nameWidth}px; }
  thead th { font-size: 13px; line-height: 13px; }
  tbody th { padding: ${PDF.cellPadding + PDF.blockBorder}px; text-align: start; }
  .notes { padding: 0 ${PDF.cellPadding + PDF.blockBorder}px; border-top-style: hidden; text-align: start; }
  .block { margin: ${PDF.cellPadding}px; border: ${PDF.blockBorder}px solid transparent; border-radius: 4px; }
  .night { border-color: #000; background: #e4e4e4; }
  .pending { border-color: #000; border-style: dashed; }
  sup { font-size: 10px; line-height: 0; }
`;

function renderBlock({ hours, details, isNight, isPending }: PdfBlock): string {
  const classNames = ['block', isNight && 'night', isPending && 'pending'].filter(Boolean).join(' ');
  const nightMark = isNight ? '<sup dir="ltr">+1</sup>' : '';
  const hoursLine = hours === null ? '' : `<p class="hours">${escapeHtml(hours)}${nightMark}</p>`;
  return `<div class="${classNames}">${hoursLine}${renderLines(details)}</div>`;
}

function renderLines(lines: readonly string[]): string {
  return lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
}

function renderRow({ name, cells, notes }: PdfRow): string {
  const dayCells = cells.map((blocks) => `<td>${blocks.map(renderBlock).join('')}</td>`).join('');
  const notesRow =
    notes.length > 0
      ? `<tr><td class="notes" colspan="${cells.length + 1}">${renderLines(notes)}</td></tr>`
      : '';
  return `<tbody><tr><th scope="row"><bdi>${escapeHtml(name)}</bdi></th>${dayCells}</tr>${notesRow}</tbody>`;
}

function renderTable({ title, dateRange, dayLabels, rows }: PdfTable): string {
  const dayHeaders = dayLabels.map((label) => `<th scope="col">${escapeHtml(label)}</th>`).join('');
  return `
    <header><bdi>${escapeHtml(title)}</bdi><span class="dates">${escapeHtml(dateRange)}</span></header>
    <table><thead><tr><td></td>${dayHeaders}</tr></thead>${rows.map(renderRow).join('')}</table>`;
}

/** A self-contained document. Its content security policy forbids scripts and every request. */
export function renderPdfHtml(
  pages: readonly PdfPage[],
  { paper, madeAt }: { paper: Paper; madeAt: Timestamp },
  formatter: Formatter,
): string {
  const { t, locale, direction } = formatter;
  const renderPage = (page: PdfPage, pageIndex: number): string => {
    const legend = hasNights(page) ? `<b dir="ltr">+1</b> ${escapeHtml(t('exported.night'))}` : '';
    const stamp = describePageStamp({ madeAt, pageIndex, pageCount: pages.length }, formatter);
    return `<section class="page">${page.map(renderTable).join('')}
      <footer><span>${legend}</span><span>${escapeHtml(stamp)}</span></footer></section>`;
  };
  return `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(pages[0]?.[0]?.title ?? '')}</title>
<style>@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; } ${STYLES}</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
