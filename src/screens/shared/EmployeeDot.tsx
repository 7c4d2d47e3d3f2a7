import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectEmployee } from '../../store/teamSelectors';
import { ColorDot } from '../../ui/ColorDot';

export function EmployeeDot({ employeeId }: { employeeId: string | null }): ReactNode {
  return <ColorDot colorHex={useAppSelector((state) => selectEmployee(state, employeeId)?.colorHex)} />;
}
