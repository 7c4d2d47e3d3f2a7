import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useCallback, useMemo } from 'react';

import { useFormatter } from '../i18n/FormatterContext';
import { sheetOpened } from '../store/events';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { SheetHost } from '../ui/sheet/SheetHost';
import { type Theme, useTheme } from '../ui/theme';
import { DayScreen } from './day/DayScreen';
import { EmployeeScreen } from './employees/EmployeeScreen';
import { EmployeesScreen } from './employees/EmployeesScreen';
import { ImportScreen } from './import/ImportScreen';
import { ModelsScreen } from './models/ModelsScreen';
import { MyShiftsScreen } from './myShifts/MyShiftsScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';
import { SetupScreen } from './setup/SetupScreen';
import { ExportScreen } from './share/ExportScreen';
import { ShareScreen } from './share/ShareScreen';
import { WeekScreen } from './week/WeekScreen';

const Stack = createNativeStackNavigator<Routes>();

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
    },
  };
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const { t, direction } = useFormatter();
  const isOnboarded = useAppSelector((state) => state.settings.onboarded);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const dispatch = useAppDispatch();
  const notifySubscribers = useCallback(() => dispatch(sheetOpened()), [dispatch]);
  return (
    <NavigationContainer theme={navigationTheme} direction={direction}>
      <SheetHost onSheetOpen={notifySubscribers}>
        <Stack.Navigator
          screenOptions={{
            headerShadowVisible: false,
            headerBackButtonDisplayMode: 'minimal',
            headerBackTitle: t('common.back'),
            headerTintColor: theme.colors.accent,
            headerTitleStyle: { color: theme.colors.text, fontWeight: '700' },
            contentStyle: { direction },
          }}
        >
          {isOnboarded ? (
            <>
              <Stack.Screen
                name="Week"
                component={WeekScreen}
                options={{ title: t('week.title'), headerShown: false }}
              />
              <Stack.Screen name="Share" component={ShareScreen} options={{ title: t('share.title') }} />
              <Stack.Screen
                name="Export"
                component={ExportScreen}
                options={({ route }) => ({ title: t(`share.format.${route.params.format}`) })}
              />
              <Stack.Screen
                name="Settings"
                component={SettingsScreen}
                options={{ title: t('settings.title') }}
              />
              <Stack.Screen name="Day" component={DayScreen} options={{ title: t('day.title') }} />
              <Stack.Screen
                name="Employees"
                component={EmployeesScreen}
                options={{ title: t('employees.title') }}
              />
              <Stack.Screen
                name="Employee"
                component={EmployeeScreen}
                options={({ route }) => ({ title: route.params.employee.name })}
              />
              <Stack.Screen name="Setup" component={SetupScreen} options={{ title: t('setup.title') }} />
              <Stack.Screen
                name="Import"
                component={ImportScreen}
                options={{ title: t('importing.title') }}
              />
              <Stack.Screen
                name="MyShifts"
                component={MyShiftsScreen}
                options={{ title: t('myShifts.title') }}
              />
              <Stack.Screen name="Models" component={ModelsScreen} options={{ title: t('models.title') }} />
            </>
          ) : (
            <Stack.Screen
              name="Onboarding"
              component={OnboardingScreen}
              options={{ title: t('onboarding.title'), headerShown: false }}
            />
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
