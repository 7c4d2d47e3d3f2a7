import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { ImportedPeople } from '../../schedule/import/importEmployees';
import { useAppSelector } from '../../store/hooks';
import { ColorDot } from '../../ui/ColorDot';
import { ListRow } from '../../ui/ListRow';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { MAX_SHORT_LIST_LENGTH, SheetList } from '../../ui/sheet/SheetList';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';

interface PeopleSectionProps {
  people: ImportedPeople;
  restoresArchived: boolean;
  onRestoresArchivedChange: (restoresArchived: boolean) => void;
  /** The incoming id that was chosen with "This is me" in this preview. */
  ownIncomingId: string | null;
  /** Without it, "This is me" is not offered. */
  onOwnIncomingIdChange?: (incomingId: string | null) => void;
}

function PeopleSheet({ people }: { people: ImportedPeople }): ReactNode {
  const { t } = useFormatter();
  return (
    <Sheet
      title={t('importing.people')}
      height={560}
      fitsContent={people.employeesByIncomingId.size <= MAX_SHORT_LIST_LENGTH}
    >
      <SheetList
        items={[...people.employeesByIncomingId.values()]}
        getKey={({ id }) => id}
        renderItem={(employee) => (
          <ListRow
            title={employee.name}
            leading={<ColorDot colorHex={employee.colorHex} />}
            value={people.addedEmployees.includes(employee) ? t('importing.newPerson') : undefined}
          />
        )}
      />
    </Sheet>
  );
}

export function PeopleSection({
  people,
  restoresArchived,
  onRestoresArchivedChange,
  ownIncomingId,
  onOwnIncomingIdChange,
}: PeopleSectionProps): ReactNode {
  const { t, formatList, formatNumber } = useFormatter();
  const { openSheet } = useSheets();
  const ownEmployeeId = useAppSelector((state) => state.settings.ownEmployeeId);
  const { employeesByIncomingId, addedEmployees, archivedEmployees } = people;
  const employees = [...employeesByIncomingId.values()];
  if (employees.length === 0) return null;

  const ownOptions = [...employeesByIncomingId].map(([incomingId, { name, colorHex }]) => ({
    value: incomingId,
    label: name,
    leading: <ColorDot colorHex={colorHex} />,
  }));

  return (
    <Section>
      <ListRow
        icon={UsersRound}
        title={t('importing.people')}
        value={formatNumber(employees.length)}
        subtitle={
          <>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {formatList(employees.map(({ name }) => name))}
            </Text>
            {addedEmployees.length > 0 && (
              <Text variant="caption" color="accent">
                {t('importing.newPeopleCount', { count: addedEmployees.length })}
              </Text>
            )}
          </>
        }
        hasChevron
        onPress={() => openSheet(<PeopleSheet people={people} />)}
      />
      {archivedEmployees.length > 0 && (
        <SwitchRow
          title={t('importing.restoreArchived')}
          subtitle={formatList(archivedEmployees.map(({ name }) => name))}
          value={restoresArchived}
          onChange={onRestoresArchivedChange}
        />
      )}
      {onOwnIncomingIdChange && !employees.some(({ id }) => id === ownEmployeeId) && (
        <OptionRow<string | null>
          icon={UserRoundCheck}
          title={t('myShifts.thisIsMe')}
          options={[
            { value: null, label: t('myShifts.nobody'), leading: <ColorDot colorHex={undefined} /> },
            ...ownOptions,
          ]}
          value={ownIncomingId}
          onChange={onOwnIncomingIdChange}
        />
      )}
    </Section>
  );
}
