import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import type { CourseCard } from '../../domain/cards/cards';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useCardDrill } from './useCardLauncher';

interface Drill {
  title: string;
  /** Empty if all of them are locked. */
  cards: CourseCard[];
}

/** The locked drills share the last row, so that the few free ones are easy to find. */
export function DrillList({ drills, color }: { drills: Drill[]; color: ColorName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startDrill = useCardDrill();
  const [installedDrills, lockedDrills] = partition(drills, ({ cards }) => cards.length > 0);
  const lockedTitleKey = installedDrills.length > 0 ? 'cards.moreTopics' : 'cards.topics';
  return (
    <ListCard>
      {installedDrills.map(({ title, cards }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={t('cards.count', { count: cards.length })}
          trailing={<Icon name="play" color={color} size={18} />}
          onPress={() => startDrill(cards)}
        />
      ))}
      {lockedDrills.length > 0 && (
        <ListRow
          title={t(lockedTitleKey, { count: lockedDrills.length })}
          lockLabel={t('course.statuses.locked')}
          onPress={() => navigation.navigate('Unlock')}
        />
      )}
    </ListCard>
  );
}
