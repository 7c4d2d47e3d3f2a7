import { createWork, SATURDAY, THURSDAY, TUESDAY } from '../../../test/support/seeds';
import { openTestStore } from '../../../test/support/testStore';
import { CATALOGUES } from '../../i18n/catalogues';
import { createI18n } from '../../i18n/createI18n';
import { submitRequest } from '../../store/requests/commandThunks';
import { listSuggestions } from './suggestions';

const NAMES = ['Ana', 'Ben'];
const { t } = createI18n('en');

test.each(Object.keys(CATALOGUES))(
  'the model reads each suggestion in %s as it is meant',
  async (language) => {
    const { store } = await openTestStore({
      employees: NAMES,
      presets: [{ id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null }],
      shifts: NAMES.flatMap((name) =>
        [TUESDAY, THURSDAY, SATURDAY].map((date) => createWork(name, date, '10:00-18:00')),
      ),
      settings: { uiLang: language },
      hasModel: true,
    });
    const readings = [];
    for (const text of listSuggestions(NAMES, 'Early', t, language)) {
      const { command } = await store.dispatch(
        submitRequest({ text, inputMode: 'text' }, new AbortController().signal),
      );
      readings.push({ ...command.operations[0], operationCount: command.operations.length });
    }
    expect(readings).toMatchObject([
      { employeeId: 'Ana', start: '09:00', end: '17:00', operationCount: 1 },
      { employeeId: 'Ben', action: 'set_off', operationCount: 1 },
      { employeeId: 'Ana', presetId: 'early', operationCount: 3 },
      { employeeId: 'Ben', mode: 'reassign', operationCount: 1 },
      { employeeId: 'Ana', start: '11:00', end: '18:00', operationCount: 1 },
      { mode: 'exchange', operationCount: 1 },
      { employeeId: 'Ana', action: 'set_off', operationCount: 7 },
    ]);
  },
);

test('a team of one without presets gets no suggestion that needs either', () => {
  expect(listSuggestions(['Ana'], undefined, t, 'en')).toEqual([
    'Ana works 9 to 5 tomorrow',
    'Ana is off Friday',
    'Ana starts an hour later on Thursday',
    'Ana is on holiday all next week',
  ]);
});
