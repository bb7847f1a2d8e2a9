import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createRequiredContext, type Weekday } from '@/shared/lib';
import type { RegionalSettings } from '@/shared/platform';

import { createFormatter, type Formatter } from './formatter';
import { LOCALE_INFO, type Locale, type LocaleInfo } from './locales';
import { getI18n } from './translator';
import { listWeekdays } from './weekOrder';

export interface Localization extends LocaleInfo, Formatter {
  locale: Locale;
  uses24HourClock: boolean;
  /** The seven weekdays in the region's order. */
  weekdays: Weekday[];
}

const [LocalizationContext, useLocalization] = createRequiredContext<Localization>('Localization');

export { useLocalization };

interface Props extends RegionalSettings {
  locale: Locale;
  children: ReactNode;
}

export function LocalizationProvider({
  locale,
  regionCode,
  uses24HourClock,
  children,
}: Props): ReactElement {
  const localization = useMemo(
    () => ({
      ...LOCALE_INFO[locale],
      ...createFormatter(locale, uses24HourClock),
      locale,
      uses24HourClock,
      weekdays: listWeekdays(regionCode),
    }),
    [locale, regionCode, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={getI18n(locale)}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
