import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectOwnEmployee } from '../../store/ownShifts';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useChooseOwnEmployee } from './useChooseOwnEmployee';

/** "This is me". Nothing while there is nobody to choose. */
export function OwnEmployeeSection(): ReactNode {
  const { t } = useFormatter();
  const chooseOwnEmployee = useChooseOwnEmployee();
  const ownEmployee = useAppSelector(selectOwnEmployee);
  const hasEmployees = useAppSelector((state) => state.team.employees.length > 0);
  if (!hasEmployees) return null;
  return (
    <Section>
      <ListRow
        icon={UserRoundCheck}
        title={t('myShifts.thisIsMe')}
        value={ownEmployee?.name}
        subtitle={ownEmployee ? undefined : t('myShifts.hint')}
        hasChevron
        onPress={chooseOwnEmployee}
      />
    </Section>
  );
}
