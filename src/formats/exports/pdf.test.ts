import { createCafeSeed } from '../../../dev/samples/cafe';
import { createWardSeed } from '../../../dev/samples/ward';
import { createRota, createTestFormatter } from '../../../test/support/rota';
import { createBreak, createOff, createWork, MONDAY, MONDAY_MORNING } from '../../../test/support/seeds';
import { getWeekRange } from '../../schedule/dates';
import { renderPdfHtml } from './pdfHtml';
import { getPaper, layOutPdf } from './pdfLayout';

function buildPdf(seed, { language = 'en', region = 'GB', ...selection } = {}) {
  const formatter = createTestFormatter(language, region);
  const paper = getPaper(region);
  const pages = layOutPdf(createRota(seed, selection), paper, formatter);
  const madeAt = new Date(MONDAY_MORNING).toISOString();
  return { pages, html: renderPdfHtml(pages, { paper, madeAt }, formatter) };
}

test.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['DE', 'A4'],
  [null, 'A4'],
])('region %s prints on %s', (region, expectedName) => {
  expect(getPaper(region).name).toBe(expectedName);
});

test.each([
  ['9 people', 'GB', 1, createCafeSeed],
  ['9 people', 'US', 1, createCafeSeed],
  ['32 people', 'GB', 2, createWardSeed],
  ['32 people', 'US', 2, createWardSeed],
])('a week of %s in %s has a page count of %i', (_name, region, expectedPageCount, createSeed) => {
  expect(buildPdf(createSeed(MONDAY), { region }).pages).toHaveLength(expectedPageCount);
});

test('every person is printed once, by full name', () => {
  const seed = createWardSeed(MONDAY);
  const rows = buildPdf(seed)
    .pages.flat()
    .flatMap((table) => table.rows);
  expect(rows.map(({ name }) => name)).toEqual(seed.employees.map(({ name }) => name));
});

test.each(['Ward 7', 'Mon 11 Jan', 'Made 11 Jan 2027, 08:00'])('each page repeats "%s"', (text) => {
  const pageSources = buildPdf(createWardSeed(MONDAY)).html.split('<section').slice(1);
  expect(pageSources).toEqual([expect.stringContaining(text), expect.stringContaining(text)]);
});

test("one person's six weeks fit one page", () => {
  const seed = { employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] };
  const { pages } = buildPdf(seed, { employeeId: 'Ana', range: getWeekRange(MONDAY, 6) });
  expect(pages.map((tables) => tables.map(({ dayLabels }) => dayLabels[0]))).toEqual([
    ['Mon 11 Jan', 'Mon 18 Jan', 'Mon 25 Jan', 'Mon 1 Feb', 'Mon 8 Feb', 'Mon 15 Feb'],
  ]);
});

test.each([
  ['a night', createWork('Ana', MONDAY, '22:00-06:00'), '22:00–06:00<sup dir="ltr">+1</sup>'],
  ['pending work', createWork('Ana', MONDAY, '09:00-17:00', { status: 'pending' }), '<p>Pending</p>'],
  ['a day off', createOff('Ana', MONDAY), '<p>Off</p>'],
  ['a break', createBreak('Ana', MONDAY, '13:00-13:30'), '<p>Break 13:00–13:30</p>'],
  ['an open shift', createWork(null, MONDAY, '09:00-17:00'), 'Open shifts'],
])('%s is marked by text', (_name, shift, expectedHtml) => {
  expect(buildPdf({ employees: ['Ana'], shifts: [shift] }).html).toContain(expectedHtml);
});

test('markup in a name, team name, role and note stays text', () => {
  const markup = '<b>Bo</b>';
  const seed = {
    settings: { senderLabel: markup },
    roles: [{ id: 'role', name: markup }],
    employees: [markup],
    shifts: [createWork(markup, MONDAY, '09:00-17:00', { note: markup, roleId: 'role' })],
  };
  const { html } = buildPdf(seed, { includesNotes: true });
  expect(html).not.toContain(markup);
  // The team name is also the document's title.
  expect(html.match(/&lt;b&gt;Bo&lt;\/b&gt;/g)).toHaveLength(5);
});

test('the document refers to no other resource', () => {
  expect(buildPdf(createCafeSeed(MONDAY)).html).not.toMatch(/\/\/|src=|href=|url\(|@import/);
});

test('Arabic is laid out from right to left', () => {
  expect(buildPdf(createCafeSeed(MONDAY), { language: 'ar' }).html).toMatch(
    /<html lang="ar-[^"]*" dir="rtl">/,
  );
});
