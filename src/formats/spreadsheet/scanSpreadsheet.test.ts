import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { buildCsv, buildXlsx, readSheet, summarizeSheet } from '../../../test/support/sheets';
import { addDays, isDateInRange, isValidDate } from '../../schedule/dates';
import { MAX_SHIFT_MINUTES } from '../../schedule/limits';
import { validateName } from '../../schedule/names';
import { isTimed } from '../../schedule/shifts';
import { getWallClockMinutes, isValidTime } from '../../schedule/times';

const SHEET = `
  Name|@2027-03-01|@2027-03-02|@2027-03-03|@2027-03-04
  Zoë|9-5|8-12, 4-8|off|22-6`;
const EXPECTED = { from: '2027-03-01', Zoë: '9-17 8-12+16-20 off 22-6' };
const CSV = strFromU8(buildCsv(SHEET));
const SHEET_PART = 'xl/worksheets/sheet1.xml';

function editSheetXml(edit) {
  const parts = unzipSync(buildXlsx(SHEET));
  return zipSync({ ...parts, [SHEET_PART]: strToU8(edit(strFromU8(parts[SHEET_PART]))) }, { level: 1 });
}

function applyEpochOf1904(workbook) {
  workbook.Workbook = { WBProps: { date1904: true } };
  for (const address of ['B1', 'C1', 'D1', 'E1']) workbook.Sheets.Sheet1[address].v -= 1462;
}

const appendXml = (xml) => editSheetXml((sheet) => sheet.replace('</sheetData>', `</sheetData>${xml}`));

test.each([
  ['semicolons', () => buildCsv(SHEET, ';')],
  ['tabs in UTF-16', () => Buffer.from(`\uFEFF${strFromU8(buildCsv(SHEET, '\t'))}`, 'utf16le')],
  ['a separator hint and a title', () => strToU8(`sep=;\nRota, shop\n\n${strFromU8(buildCsv(SHEET, ';'))}`)],
  ['mixed line ends', () => strToU8(`Rota\r${CSV}\n`)],
  ['a space before a quoted field', () => strToU8(CSV.replace(',"', ', "'))],
  ['decomposed accents', () => strToU8(CSV.normalize('NFD'))],
  ['the 1904 date system', () => buildXlsx(SHEET, applyEpochOf1904)],
  ['a declared range of the whole sheet', () => editSheetXml((xml) => xml.replace('A1:E2', 'A1:XFD1048576'))],
  [
    'a merge to the end of the sheet',
    () => appendXml('<mergeCells><mergeCell ref="E2:XFD1048576"/></mergeCells>'),
  ],
  [
    'a hyperlink over the whole sheet',
    () => appendXml('<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>'),
  ],
])('reads a file with %s', (_, build) => {
  expect(summarizeSheet(readSheet(build()))).toEqual(EXPECTED);
});

test('leaves out a hidden sheet and says so', () => {
  const bytes = buildXlsx({ Rota: SHEET, Old: SHEET.replace('Zoë', 'Ben') }, (workbook) => {
    workbook.Workbook = { Sheets: [{ Hidden: 0 }, { Hidden: 1 }] };
  });
  expect(readSheet(bytes)).toMatchObject({
    schedule: { employees: [{ name: 'Zoë' }] },
    notices: [{ type: 'skippedSheets', names: ['Old'] }],
  });
});

test('lists a formula that was saved without its result', () => {
  const bytes = editSheetXml((xml) => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2"><f>Z9</f><v></v></c>'));
  expect(summarizeSheet(readSheet(bytes)).unread).toEqual(['B2 errorValue']);
});

test('lists a name that is too long', () => {
  const bytes = buildCsv(`${SHEET}\n${'Maximiliane '.repeat(4)}|9-5`);
  expect(summarizeSheet(readSheet(bytes))).toEqual({ ...EXPECTED, unread: ['A3 nameTooLong'] });
});

/** 41 MB of zeros, in an archive whose header may understate them. */
function buildLargeArchive(declaredSize) {
  const archive = Buffer.from(zipSync({ [SHEET_PART]: new Uint8Array(41_000_000) }, { level: 1 }));
  archive.writeUInt32LE(declaredSize, 22);
  return archive;
}

const repeatLines = (count, createLine) =>
  Array.from({ length: count }, (_, index) => createLine(index)).join('\n');

function buildMatrix(personCount, dayCount, getText) {
  const dayIndexes = [...Array(dayCount).keys()];
  const header = ['Name', ...dayIndexes.map((day) => addDays('2027-03-01', day))];
  const createRow = (person) => [
    `Nurse ${person}`,
    ...dayIndexes.map((day) => getText(person * dayCount + day)),
  ];
  return `${header}\n${repeatLines(personCount, createRow)}`;
}

test.each([
  ['Windows-1252 text', 'wrongEncoding', () => Buffer.from(CSV, 'latin1')],
  ['an open quote', 'brokenQuotes', () => strToU8(CSV.replace('4-8"', '4-8'))],
  ['an .xls file', 'otherFormat', () => Uint8Array.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1])],
  ['another kind of archive', 'otherFormat', () => zipSync({ 'word/document.xml': strToU8('<a/>') })],
  ['half a workbook', 'damaged', () => buildXlsx(SHEET).subarray(0, 3000)],
  ['a price list', 'noRota', () => buildCsv('Item|Price\nTea|2\nCake|3')],
  ['a mistyped year', 'tooManyDays', () => buildCsv(SHEET.replace('2027-03-04', '2072-03-04'))],
  ['11 MB', 'tooLarge', () => new Uint8Array(11_000_000)],
  ['41 MB when unpacked', 'unpacksTooLarge', () => buildLargeArchive(41_000_000)],
  ['41 MB declared as 100 bytes', 'unpacksTooLarge', () => buildLargeArchive(100)],
  [
    '3,003 days down',
    'tooManyCells',
    () => strToU8(`Day,Ana\n${'Mon,9-5\nTue,9-5\nWed,9-5\n'.repeat(1001)}`),
  ],
  ['60,001 rows', 'tooManyRows', () => strToU8('a,b\n'.repeat(60_001))],
  [
    '1,001 rows by 1,001 columns',
    'tooManyCells',
    () => strToU8(repeatLines(1001, (index) => `${','.repeat(index)}a`)),
  ],
  [
    '2,001 people',
    'tooManyPeople',
    () => strToU8(`${CSV}\n${repeatLines(2000, (index) => `Nurse ${index},9-5`)}`),
  ],
  [
    '10,100 different values',
    'tooManyTexts',
    () => strToU8(buildMatrix(101, 100, (index) => `9-17 till ${index}`)),
  ],
  ['120,400 entries', 'tooManyShifts', () => strToU8(buildMatrix(172, 700, () => '09:00-17:00'))],
])('refuses %s as %s', (_, type, build) => {
  expect(readSheet(build())).toMatchObject({ status: 'refused', refusal: { type } });
});

describe('a mutated file gives a refusal, a question or a valid schedule', () => {
  const SHEETS = [
    SHEET,
    'March 2027\nDay|Ana|<|Ben|<\n|Start|End|Start|End\n1|9|17|@09:00|@17:00\n2|E|E\n3|off\n4|8|12\n5|8|12\nE = 7-3',
    'Week of 1 March\nName|Day|Start|End|Break\nAna|Mon|9:00|17:00|12:00-12:30\n|Tue|off\nBen|Tue|22:00|6:00',
  ];
  const TEXTS = [
    '',
    '<',
    '^',
    '0',
    '31',
    '24:00',
    '9-9',
    '0.99999',
    '29/2',
    '30 Feb',
    '0001-01-01',
    '9999-12-31',
    'Total',
    'Name',
    'End',
    'Sun',
    'Key',
    'Week 53',
    '__proto__',
    '#REF!',
    'x'.repeat(300),
  ];

  function listInvalidParts({ range, employees, shifts }) {
    const isValidShift = (shift) =>
      isValidDate(shift.date) &&
      isDateInRange(shift.date, range) &&
      (!isTimed(shift) ||
        (isValidTime(shift.start) &&
          isValidTime(shift.end) &&
          getWallClockMinutes(shift) <= MAX_SHIFT_MINUTES));
    return [
      ...employees.filter(({ name }) => validateName(name)),
      ...shifts.filter((shift) => !isValidShift(shift)),
    ];
  }

  function checkFiles(files, numRuns) {
    const statuses = new Set();
    const checkFile = (bytes) => {
      const result = readSheet(bytes);
      statuses.add(result.status);
      expect(result.status === 'read' ? listInvalidParts(result.schedule) : []).toEqual([]);
    };
    fc.assert(fc.property(files, checkFile), { seed: 8, numRuns });
    expect([...statuses]).toEqual(expect.arrayContaining(['read', 'refused']));
  }

  function spliceBytes(bytes) {
    return fc
      .tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
      .map(([start, count, inserted]) =>
        Uint8Array.from([...bytes.subarray(0, start), ...inserted, ...bytes.subarray(start + count)]),
      );
  }

  test('with replaced cells', () => {
    const replacements = fc.array(fc.tuple(fc.noBias(fc.nat(99)), fc.constantFrom(...TEXTS)), {
      maxLength: 8,
    });
    const files = fc
      .tuple(fc.constantFrom(...SHEETS), replacements, fc.constantFrom(buildCsv, buildXlsx))
      .map(([sheet, edits, build]) => {
        const tokens = sheet.split(/([|\n])/);
        for (const [index, text] of edits) tokens[(2 * index) % (tokens.length + 1)] = text;
        return build(tokens.join(''));
      });
    checkFiles(files, 200);
  });

  test('with changed bytes', () => {
    checkFiles(fc.oneof(spliceBytes(buildCsv(SHEET)), spliceBytes(buildXlsx(SHEET))), 200);
  });

  test('with changed XML', () => {
    const parts = unzipSync(buildXlsx(SHEET));
    const mutatePart = (name) =>
      spliceBytes(parts[name]).map((part) => zipSync({ ...parts, [name]: part }, { level: 0 }));
    checkFiles(fc.oneof(mutatePart(SHEET_PART), mutatePart('xl/workbook.xml')), 200);
  });
});

test('reads every name of a long sheet whose name column has no header', () => {
  const letters = [...'bcdfgklmnp'];
  const names = letters.flatMap((first) => letters.map((second) => `Jo${first}a Ri${second}o`));
  const lines = names.map((name, index) => `${index % 2 === 0 ? 'Cook' : 'Waiter'}|${name}|9-5|off`);
  const { schedule } = readSheet(buildCsv(['||@2027-03-01|@2027-03-02', ...lines].join('\n')));
  expect(schedule.employees.map(({ name }) => name)).toEqual(names);
});
