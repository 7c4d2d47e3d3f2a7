import { readFileSync } from 'node:fs';

import { createI18n } from '../../src/i18n/createI18n';
import {
  createBreak,
  createOff,
  createWork,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/seeds';
import { getButton, pressButton } from './app';
import { downloadFile, dropFile } from './files';

/** Has one of everything that a screen can show. */
export const TOUR_SEED = {
  hasModel: true,
  settings: { weekStart: 'mon', ownEmployeeId: 'Ana' },
  employees: [
    { name: 'Ana', roleIds: ['senior'], contractMinutes: 960, hourlyRate: 12.5 },
    'Ben',
    'Maximiliane Featherstonehaugh-Okonkwo',
  ],
  roles: [{ id: 'senior', name: 'Senior' }],
  presets: [{ id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null }],
  needs: [{ id: 'need', presetId: 'early', roleId: null, countByWeekday: [0, 2, 1, 0, 0, 0, 0] }],
  shifts: [
    createWork('Ana', MONDAY, '06:00-14:00'),
    createBreak('Ana', MONDAY, '10:30-11:00'),
    createWork('Ana', TUESDAY, '22:00-06:00'),
    createWork('Ana', WEDNESDAY, '12:30-22:30', { status: 'pending' }),
    createOff('Ana', THURSDAY),
    createOff('Ana', NEXT_MONDAY),
    createWork('Ben', MONDAY, '12:00-20:00'),
    createWork(null, FRIDAY, '09:00-17:00'),
  ],
};

const SHEET_WITH_UNKNOWN_CODE = 'Name,2027-01-11,2027-01-12,2027-01-13\nAna,9-17,Q,9-17\nBen,Q,10-18,10-18\n';

/** Opens every screen and sheet from the week, and calls `inspectScreen(name)` on each. */
export async function tourScreens(page, language, inspectScreen) {
  const { t } = createI18n(language);
  const getButtonStarting = (text) =>
    getButton(page, new RegExp(`^${text.replace(/[.*+?()[\]]/g, '\\$&')}`)).first();

  async function goBack() {
    const backButton = await page.getByLabel(/back$/).filter({ visible: true }).elementHandle();
    await backButton.click();
    await backButton.waitForElementState('hidden');
  }

  async function visitSheet(name, opener, visitChildren) {
    await opener.click();
    await inspectScreen(name);
    await visitChildren?.();
    const sheet = await page.getByRole('dialog').elementHandle();
    await pressButton(page, t('common.close'));
    await sheet.waitForElementState('hidden');
  }

  async function visitScreen(name, opener, visitChildren) {
    await opener.click();
    await inspectScreen(name);
    await visitChildren?.();
    await goBack();
  }

  async function visitFile(name, bytes, expectedText) {
    await dropFile(page, bytes);
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    await inspectScreen(name);
    await goBack();
  }

  await inspectScreen('week');
  await pressButton(page, t('week.paint'));
  await inspectScreen('paint');
  await pressButton(page, t('common.done'));

  await page.getByLabel(t('request.placeholder')).fill(t('request.suggestion.shift', { name: 'Ana' }));
  await pressButton(page, t('request.send'));
  await page.getByTestId('proposal-line').first().waitFor();
  await inspectScreen('command');
  await pressButton(page, t('common.discard'));

  await visitSheet('detail', getButtonStarting('Ana'), async () => {
    await visitSheet('entry', getButton(page, t('common.edit')));
    await visitSheet('swap', getButton(page, t('detail.swap')));
    await visitSheet('cover', getButton(page, t('cover.title')));
    await visitSheet('move', getButton(page, t('detail.moveOrCopy')));
  });
  await visitSheet('copy', getButton(page, t('week.copy')), () =>
    visitSheet('weekPicker', getButtonStarting(t('copy.from'))),
  );
  await visitSheet('problems', getButton(page, t('problems.open', { count: 6 })));
  await visitScreen('day', getButtonStarting(t('common.today')));
  await visitScreen('myShifts', getButtonStarting(t('myShifts.title')));

  await visitScreen('employees', getButton(page, t('week.team')), async () => {
    await visitScreen('employee', getButtonStarting('Ana'), async () => {
      await visitSheet('availability', getButtonStarting(t('availability.title')));
      await visitSheet('timeOff', getButton(page, t('timeOff.title')));
    });
    await visitScreen('setup', getButton(page, t('setup.title')), async () => {
      for (const key of ['addPreset', 'addRole', 'addNeed'])
        await visitSheet(key, getButton(page, t(`setup.${key}`)));
    });
  });

  await visitScreen('share', getButton(page, t('week.share')), async () => {
    for (const format of ['picture', 'pdf', 'message', 'changes', 'calendar', 'payroll']) {
      await visitScreen(format, getButtonStarting(t(`share.format.${format}`)));
    }
    const { bytes } = await downloadFile(page, t('share.shareFile'));
    await visitFile('import', Buffer.from(String(bytes).replace('20:00', '21:00')), t('importing.merge'));
  });
  await visitFile(
    'spreadsheet',
    Buffer.from(SHEET_WITH_UNKNOWN_CODE),
    t('spreadsheet.whatIsCode', { code: 'Q' }),
  );
  await visitFile('refusedFile', Buffer.from('{"formatVersion":'), t('refusal.title.roster'));

  await visitScreen('settings', getButton(page, t('week.settings')), async () => {
    await visitSheet('language', getButtonStarting(t('settings.language')));
    await visitScreen('models', getButtonStarting(t('models.title')));
  });
  await visitFile('restore', readFileSync('test/fixtures/version1.shiftbackup'), t('backup.inBackup'));
}
