import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { useFormatter } from '../i18n/FormatterContext';
import { SheetHost } from '../ui/sheet/SheetHost';
import { type Theme, useTheme } from '../ui/theme';
import type { Routes } from './routes';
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
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} direction={direction}>
      <SheetHost>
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
          <Stack.Screen
            name="Week"
            component={WeekScreen}
            options={{ title: t('week.title'), headerShown: false }}
          />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
