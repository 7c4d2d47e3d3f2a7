import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Need } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees, selectNeeds, selectPresets, selectRoles } from '../../store/teamSelectors';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Screen } from '../shared/Screen';
import { useNeedName } from '../shared/useNeedName';
import { NeedSheet } from './NeedSheet';
import { PresetSheet } from './PresetSheet';
import { RoleSheet } from './RoleSheet';

/** "7", or "5–7" when the weekdays differ. */
function describeCounts({ countByWeekday }: Need): string {
  return [...new Set([Math.min(...countByWeekday), Math.max(...countByWeekday)])].join('–');
}

export function SetupScreen(): ReactNode {
  const formatter = useFormatter();
  const { t, formatTimeRange } = formatter;
  const { openSheet } = useSheets();
  const getNeedName = useNeedName();
  const employees = useAppSelector(selectActiveEmployees);
  const presets = useAppSelector(selectPresets);
  const roles = useAppSelector(selectRoles);
  const needs = useAppSelector(selectNeeds);
  const [firstPreset] = presets;
  const presetWithoutNeed = presets.find((preset) => !needs.some((need) => need.presetId === preset.id));

  return (
    <Screen>
      <Section title={t('setup.presets')} footer={t('setup.presetsHint')}>
        {presets.map((preset) => (
          <ListRow
            key={preset.id}
            title={preset.name}
            value={formatTimeRange(preset)}
            subtitle={preset.breakRange && describeHours({ ...preset.breakRange, kind: 'break' }, formatter)}
            hasChevron
            onPress={() => openSheet(<PresetSheet preset={preset} />)}
          />
        ))}
        <ListRow
          icon={Plus}
          color="accent"
          title={t('setup.addPreset')}
          onPress={() => openSheet(<PresetSheet />)}
        />
      </Section>
      <Section title={t('setup.roles')} footer={t('setup.rolesHint')}>
        {roles.map((role) => (
          <ListRow
            key={role.id}
            title={role.name}
            value={t('setup.peopleCount', {
              count: employees.filter(({ roleIds }) => roleIds.includes(role.id)).length,
            })}
            hasChevron
            onPress={() => openSheet(<RoleSheet role={role} />)}
          />
        ))}
        <ListRow
          icon={Plus}
          color="accent"
          title={t('setup.addRole')}
          onPress={() => openSheet(<RoleSheet />)}
        />
      </Section>
      {firstPreset && (
        <Section title={t('setup.needs')} footer={t('setup.needsHint')}>
          {needs.map((need) => (
            <ListRow
              key={need.id}
              title={getNeedName(need)}
              value={describeCounts(need)}
              hasChevron
              onPress={() => openSheet(<NeedSheet initialValues={need} />)}
            />
          ))}
          <ListRow
            icon={Plus}
            color="accent"
            title={t('setup.addNeed')}
            onPress={() =>
              openSheet(<NeedSheet initialValues={{ presetId: (presetWithoutNeed ?? firstPreset).id }} />)
            }
          />
        </Section>
      )}
    </Screen>
  );
}
