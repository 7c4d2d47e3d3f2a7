import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { normalizeName, validateName } from '../../schedule/names';
import { useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsThunks';
import { ListRow } from '../../ui/ListRow';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useSheets } from '../../ui/sheet/sheetContexts';
import { TextField } from '../../ui/TextField';
import { SaveFooter } from '../shared/SaveFooter';
import { useRunThunk } from '../shared/useRunThunk';

function TeamNameSheet({ initialName }: { initialName: string }): ReactNode {
  const { t } = useFormatter();
  const { close } = useCurrentSheet();
  const runThunk = useRunThunk();
  const [name, setName] = useState(initialName);
  const isTooLong = validateName(name) === 'tooLong';

  const saveName = async (): Promise<void> => {
    const result = await runThunk(updateSettings({ senderLabel: normalizeName(name) }));
    if (result !== null) close();
  };

  return (
    <Sheet
      title={t('share.teamName')}
      height={290}
      hasUnsavedText={name !== initialName}
      footer={<SaveFooter canSave={!isTooLong} onSave={saveName} />}
    >
      <SheetScrollView>
        <TextField
          label={t('common.name.label')}
          hint={t('share.teamNameHint')}
          error={isTooLong ? t('common.name.tooLong') : null}
          autoCapitalize="words"
          value={name}
          onChangeText={setName}
        />
      </SheetScrollView>
    </Sheet>
  );
}

export function TeamNameRow(): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const teamName = useAppSelector((state) => state.settings.senderLabel);
  const valueText = teamName || t('share.noTeamName');
  return (
    <ListRow
      title={t('share.teamName')}
      value={valueText}
      hasChevron
      accessibilityLabel={`${t('share.teamName')}: ${valueText}`}
      onPress={() => openSheet(<TeamNameSheet initialName={teamName} />)}
    />
  );
}
