import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectRoles } from '../../store/teamSelectors';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';

interface RoleFieldProps {
  value: string | null;
  hint?: string;
  onChange: (roleId: string | null) => void;
}

/** One role or "Any role". A team without roles sees nothing. */
export function RoleField({ value, hint, onChange }: RoleFieldProps): ReactNode {
  const { t } = useFormatter();
  const roles = useAppSelector(selectRoles);
  if (roles.length === 0) return null;
  return (
    <Field label={t('shift.field.role')} hint={hint}>
      <ChipGroup>
        {[{ id: null, name: t('shift.anyRole') }, ...roles].map(({ id, name }) => (
          <Chip key={id ?? ''} label={name} isSelected={value === id} onPress={() => onChange(id)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
