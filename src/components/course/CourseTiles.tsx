import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { useDueCards } from '../cards/useDueCards';
import { Row } from '../ui/Layout';
import { ShortcutTile } from '../ui/ShortcutTile';

const TILES = [
  { route: 'Cards', icon: 'copy-outline', labelKey: 'cards.title' },
  { route: 'KeyFigures', icon: 'calculator-outline', labelKey: 'keyFigures.shortTitle' },
  { route: 'Glossary', icon: 'text-outline', labelKey: 'glossary.title' },
  { route: 'PracticalExam', icon: 'easel-outline', labelKey: 'practicalExam.shortTitle' },
] as const;

export function CourseTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dueCount = useDueCards().length;
  const dueBadge = { count: dueCount, label: t('cards.due', { count: dueCount }) };
  return (
    <Row isWrapping>
      {TILES.map(({ route, icon, labelKey }) => (
        <ShortcutTile
          key={route}
          icon={icon}
          label={t(labelKey)}
          badge={route === 'Cards' && dueCount > 0 ? dueBadge : undefined}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Row>
  );
}
