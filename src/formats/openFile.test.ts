import { createRoster, toJsonBytes } from '../../test/support/rosterJson';
import { createWork, MONDAY } from '../../test/support/seeds';
import { readFileContent, readIncomingFile } from './openFile';

const ROSTER_TEXT = JSON.stringify(createRoster([createWork('Ana', MONDAY, '09:00-17:00')]));
const CSV_TEXT = 'Name,Mon 11/1\nAna,9-5';

const describeContent = ({ kind, refusal }) => (refusal ? `${refusal.format} ${refusal.cause.type}` : kind);

test.each([
  ['a nameless roster', ROSTER_TEXT, null, 'roster'],
  ['a roster named as a spreadsheet', ROSTER_TEXT, 'week.csv', 'roster'],
  ['a truncated roster', ROSTER_TEXT.slice(0, 100), null, 'roster damaged'],
  ['a roster cut after its first byte', '{', null, 'roster damaged'],
  ['a roster without its start', ROSTER_TEXT.slice(40), null, 'roster damaged'],
  ['text named as a roster', 'not, a roster', 'week.ROSTER', 'roster damaged'],
  ['a truncated backup', '{"backupVersion":1,"createdAt', null, 'backup damaged'],
  ['unrelated JSON', '{"name":"x"}', null, 'roster missingKey'],
  ['a JSON array', '[]', null, 'roster unknownFormat'],
  ['binary data', [0x89, 0x50, 0x0d, 0x0a, 0, 1, 2, 3], null, 'roster unknownFormat'],
  ['an empty file', '', 'week.roster', 'roster empty'],
  ['a CSV', CSV_TEXT, null, 'spreadsheet'],
  ['a CSV with a bracketed title', `[Draft] Rota\n${CSV_TEXT}`, null, 'spreadsheet'],
  ['a zip archive', [0x50, 0x4b, 3, 4, 0, 0], null, 'spreadsheet'],
])('recognises %s', (_description, content, name, expected) => {
  expect(describeContent(readFileContent(Uint8Array.from(Buffer.from(content)), name))).toBe(expected);
});

test.each([
  ['week.roster', 20_000_001, 'roster tooLarge'],
  [null, 200_000_001, 'backup tooLarge'],
])('refuses %s of %d bytes without reading it', async (name, sizeBytes, expected) => {
  const readBytes = jest.fn();
  expect(describeContent(await readIncomingFile({ name, sizeBytes, readBytes }))).toBe(expected);
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses an oversized roster from a stream without a name or size', async () => {
  const bytes = new Uint8Array(20_000_001).fill(0x20);
  bytes.set(toJsonBytes(createRoster([])));
  const content = await readIncomingFile({ name: null, sizeBytes: null, readBytes: async () => bytes });
  expect(describeContent(content)).toBe('roster tooLarge');
});
