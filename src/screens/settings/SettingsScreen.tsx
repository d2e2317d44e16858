import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ReminderCard } from '../../components/plan/ReminderCard';
import { ListCard } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '../../schemas/settings';

const THEME_ICONS = {
  dark: 'moon-outline',
  light: 'sunny-outline',
  system: 'phone-portrait-outline',
} as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { theme, language, isHapticsEnabled } = useStore(settings);
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollArea>
        <Section title={t('settings.theme')}>
          <ChipGroup
            label={t('settings.theme')}
            values={THEME_SETTINGS}
            selectedValue={theme}
            getLabel={(value) => t(`settings.themes.${value}`)}
            getIcon={(value) => THEME_ICONS[value]}
            onSelect={(value) => settings.updateSettings({ theme: value })}
          />
        </Section>
        <Section title={t('settings.language')}>
          <ChipGroup
            label={t('settings.language')}
            values={LANGUAGE_SETTINGS}
            selectedValue={language}
            getLabel={(value) => t(`settings.languages.${value}`)}
            onSelect={(value) => settings.updateSettings({ language: value })}
          />
          <Text variant="small" color="textHint">
            {t('settings.languageNote')}
          </Text>
        </Section>
        <Section title={t('settings.studying')}>
          <ListCard>
            <SwitchRow
              icon="pulse-outline"
              title={t('settings.haptics')}
              subtitle={t('settings.hapticsDescription')}
              isOn={isHapticsEnabled}
              onChange={(isOn) => settings.updateSettings({ isHapticsEnabled: isOn })}
            />
          </ListCard>
          <ReminderCard />
        </Section>
      </ScrollArea>
    </Screen>
  );
}
