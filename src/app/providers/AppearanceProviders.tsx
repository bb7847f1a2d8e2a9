import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { useSettings, useUserDataState } from '@/entities/user-data';
import { LOCALE_INFO, LocalizationProvider } from '@/shared/i18n';
import { usePlatform, type RegionalSettings } from '@/shared/platform';
import { PaletteProvider, resolveColorScheme } from '@/shared/theme';

import { RootView } from './RootView';

interface Props {
  regionalSettings: StoreApi<RegionalSettings>;
  children: ReactNode;
}

/** Applies the stored language and theme to the React tree and to native surfaces. */
export function AppearanceProviders({ regionalSettings, children }: Props): ReactElement {
  const { layoutDirection, systemAppearance } = usePlatform();
  const { locale, theme, appearance } = useSettings();
  const isLoaded = useUserDataState(state => state.isLoaded);
  const region = useStore(regionalSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { direction } = LOCALE_INFO[locale];

  useEffect(() => {
    if (isLoaded) {
      layoutDirection.setDirection(direction);
      systemAppearance.setAppearance(appearance);
    }
  }, [isLoaded, direction, appearance, layoutDirection, systemAppearance]);

  return (
    <LocalizationProvider locale={locale} {...region}>
      <PaletteProvider themeName={theme} colorScheme={resolveColorScheme(appearance, systemScheme)}>
        <RootView>{children}</RootView>
      </PaletteProvider>
    </LocalizationProvider>
  );
}
