import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Employee, IsoDate } from '../schedule/types';
import type { ExportFormat } from './share/exportFormats';

export type Routes = {
  Onboarding: undefined;
  Week: undefined;
  Day: { date: IsoDate };
  Employees: undefined;
  Employee: { employee: Employee };
  Setup: undefined;
  Share: undefined;
  Export: { format: ExportFormat };
  Import: undefined;
  MyShifts: undefined;
  Settings: undefined;
  Models: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Works in screens and in sheets. */
export function useAppNavigation(): NavigationProp<Routes> {
  return useNavigation<NavigationProp<Routes>>();
}
