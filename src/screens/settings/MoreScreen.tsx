import type { ReactNode } from 'react';

import { PurchaseStatusCard } from '../../components/purchase/PurchaseStatusCard';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

/** `textGroup` is the translation group that holds the entry's title and description. */
const MENU_SECTIONS = [
  {
    name: 'learning',
    entries: [
      { route: 'StudyPlan', textGroup: 'plan', icon: 'calendar-outline', color: 'primaryText' },
      {
        route: 'Statistics',
        textGroup: 'statistics',
        icon: 'bar-chart-outline',
        color: 'primaryText',
      },
      { route: 'Mistakes', textGroup: 'mistakes', icon: 'refresh', color: 'error' },
      { route: 'Bookmarks', textGroup: 'bookmarks', icon: 'bookmark-outline', color: 'warning' },
      {
        route: 'LegalReference',
        textGroup: 'legal',
        icon: 'library-outline',
        color: 'primaryText',
      },
      { route: 'Info', textGroup: 'info', icon: 'school-outline', color: 'primaryText' },
    ],
  },
  {
    name: 'app',
    entries: [
      { route: 'Settings', textGroup: 'settings', icon: 'settings-outline', color: 'primaryText' },
      { route: 'Backup', textGroup: 'backup', icon: 'archive-outline', color: 'primaryText' },
    ],
  },
  {
    name: 'legal',
    entries: [
      { route: 'Privacy', textGroup: 'privacy', icon: 'shield-outline', color: 'textSubdued' },
      { route: 'Imprint', textGroup: 'imprint', icon: 'business-outline', color: 'textSubdued' },
      { route: 'Licenses', textGroup: 'licenses', icon: 'code-slash', color: 'textSubdued' },
    ],
  },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appVersion } = useServices().configuration;
  const packVersion = useCatalog().version;
  return (
    <Screen header={<TabHeader title={t('more.title')} />}>
      <ScrollArea>
        <PurchaseStatusCard />
        {MENU_SECTIONS.map(({ name, entries }) => (
          <Section key={name} title={t(`more.sections.${name}`)}>
            <ListCard>
              {entries.map(({ route, textGroup, icon, color }) => (
                <ListRow
                  key={route}
                  title={t(`${textGroup}.title`)}
                  subtitle={t(`${textGroup}.description`)}
                  leading={<IconTile icon={icon} color={color} />}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        <Text variant="small" color="textHint" isCentered>
          {t('more.version', { appVersion, packVersion })}
        </Text>
      </ScrollArea>
    </Screen>
  );
}
