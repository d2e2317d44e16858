import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import type { CourseCard } from '../../domain/cards/cards';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useCardDrill } from './useCardLauncher';

interface DrillRowProps {
  title: string;
  color: ColorName;
  /** Empty if all of them are locked. */
  cards: CourseCard[];
}

export function DrillRow({ title, color, cards }: DrillRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startDrill = useCardDrill();
  if (cards.length === 0) {
    return (
      <ListRow
        title={title}
        lockLabel={t('course.statuses.locked')}
        onPress={() => navigation.navigate('Unlock')}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={t('cards.count', { count: cards.length })}
      trailing={<Icon name="play" color={color} size={18} />}
      onPress={() => startDrill(cards)}
    />
  );
}
