import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { LANGUAGE_NAMES } from '../../i18n/languageInfo';
import { LANGUAGES } from '../../schedule/languages';
import { OptionRow } from '../../ui/OptionRow';
import { useSetting } from './useSetting';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageRow(): ReactNode {
  const { t } = useFormatter();
  const [uiLang, setUiLang] = useSetting('uiLang');
  return (
    <OptionRow
      title={t('settings.language')}
      icon={Globe}
      options={LANGUAGE_OPTIONS}
      value={uiLang}
      onChange={setUiLang}
    />
  );
}

export function AiLanguageRow(): ReactNode {
  const { t } = useFormatter();
  const [aiLang, setAiLang] = useSetting('aiLang');
  return (
    <OptionRow
      title={t('settings.aiLanguage')}
      icon={Languages}
      options={[{ value: 'auto', label: t('settings.auto') }, ...LANGUAGE_OPTIONS]}
      value={aiLang}
      onChange={setAiLang}
    />
  );
}

export function WeekStartRow(): ReactNode {
  const { t, formatWeekday } = useFormatter();
  const [weekStart, setWeekStart] = useSetting('weekStart');
  return (
    <OptionRow
      title={t('settings.weekStart')}
      icon={CalendarDays}
      options={[
        { value: 'mon', label: formatWeekday(1) },
        { value: 'sun', label: formatWeekday(0) },
      ]}
      value={weekStart}
      onChange={setWeekStart}
    />
  );
}

export function TimeFormatRow(): ReactNode {
  const { t } = useFormatter();
  const [clock24, setClock24] = useSetting('clock24');
  return (
    <OptionRow
      title={t('settings.timeFormat')}
      icon={Clock}
      options={[
        { value: false, label: t('settings.clock12') },
        { value: true, label: t('settings.clock24') },
      ]}
      value={clock24}
      onChange={setClock24}
    />
  );
}
