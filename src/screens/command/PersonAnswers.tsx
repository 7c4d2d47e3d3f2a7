import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Question } from '../../requests/proposal';
import { capitalizeName } from '../../schedule/edits/operations/addPeople';
import { validateName } from '../../schedule/names';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { Chip } from '../../ui/Chip';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { EmployeeDot } from '../shared/EmployeeDot';
import { EmployeePickerSheet } from '../shared/EmployeeField';
import { useEmployeeName } from '../shared/useEmployeeName';

type PersonQuestion = Extract<Question, { kind: 'whichPerson' | 'unknownPerson' | 'archivedPerson' }>;

interface PersonAnswersProps {
  question: PersonQuestion;
  /** Null creates the person on Apply. */
  onChoose: (employeeId: string | null) => void;
}

export function isPersonQuestion(question: Question | null): question is PersonQuestion {
  return (
    question?.kind === 'whichPerson' ||
    question?.kind === 'unknownPerson' ||
    question?.kind === 'archivedPerson'
  );
}

function listCandidateIds(question: PersonQuestion): string[] {
  if (question.kind === 'whichPerson') return question.employeeIds;
  return question.kind === 'unknownPerson' ? question.similarEmployeeIds : [];
}

export function PersonAnswers({ question, onChoose }: PersonAnswersProps): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const getEmployeeName = useEmployeeName();
  const hasEmployees = useAppSelector((state) => selectActiveEmployees(state).length > 0);
  return (
    <>
      {listCandidateIds(question).map((employeeId) => (
        <Chip
          key={employeeId}
          leading={<EmployeeDot employeeId={employeeId} />}
          label={getEmployeeName(employeeId)}
          onPress={() => onChoose(employeeId)}
        />
      ))}
      {question.kind === 'unknownPerson' && validateName(question.name) === null && (
        <Chip
          icon={UserRoundPlus}
          label={t('question.create', { name: capitalizeName(question.name) })}
          onPress={() => onChoose(null)}
        />
      )}
      {question.kind === 'archivedPerson' && (
        <Chip
          icon={ArchiveRestore}
          label={t('question.restore', { name: getEmployeeName(question.employeeId) })}
          onPress={() => onChoose(question.employeeId)}
        />
      )}
      {question.kind !== 'whichPerson' && hasEmployees && (
        <Chip
          icon={UsersRound}
          label={t('question.pickPerson')}
          onPress={() =>
            openSheet(
              <EmployeePickerSheet
                label={t('question.pickPerson')}
                allowsOpenShift={false}
                onChange={onChoose}
              />,
            )
          }
        />
      )}
    </>
  );
}
