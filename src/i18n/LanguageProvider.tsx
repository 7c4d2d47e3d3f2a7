import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createI18n } from './createI18n';
import { createFormatter, type FormatOptions } from './formatter';
import { FormatterContext } from './FormatterContext';

export function LanguageProvider({
  language,
  region,
  currency,
  clock24,
  children,
}: PropsWithChildren<FormatOptions>): ReactNode {
  const [i18n] = useState(() => createI18n(language));
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const formatter = useMemo(
    () => createFormatter(t, { language, region, currency, clock24 }),
    [t, language, region, currency, clock24],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
