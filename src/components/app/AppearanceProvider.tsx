import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, useWindowDimensions } from 'react-native';

import { COLOR_SCHEMES } from '../../constants/theme';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { I18nContext } from '../../hooks/useTranslation';
import { WindowSizeContext } from '../../hooks/useWindowSize';
import { createI18n, resolveLanguage } from '../../i18n/createI18n';
import type { Settings } from '../../schemas/settings';

type AppearanceProviderProps = Pick<Settings, 'theme' | 'language'> & { children: ReactNode };

/** Provides the window size, and the theme and language settings as resolved against the device. */
export function AppearanceProvider({
  theme,
  language,
  children,
}: AppearanceProviderProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [deviceLocale] = useLocales();
  const resolvedLanguage = resolveLanguage(language, deviceLocale.languageCode);
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);

  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => {
    void setBackgroundColorAsync(COLOR_SCHEMES[scheme].background);
  }, [scheme]);

  // Android styles its navigation bar and its date dialog from this override.
  useEffect(() => {
    if (Platform.OS === 'android')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <I18nContext value={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <NavigationBar style="auto" />
        <WindowSizeContext value={windowSize}>{children}</WindowSizeContext>
      </ColorSchemeContext>
    </I18nContext>
  );
}
