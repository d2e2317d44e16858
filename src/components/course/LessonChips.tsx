import type { ReactNode } from 'react';

import { findLesson, findLessonOutline } from '../../domain/content/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { LinkChip } from '../content/LinkChip';

/** Each chip looks up its lesson above the current screen, which keeps its state. */
export function LessonChips({ lessonIds }: { lessonIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  return lessonIds
    .flatMap((id) => findLessonOutline(catalog, id) ?? [])
    .map(({ id, title }) => (
      <LinkChip
        key={id}
        icon={findLesson(catalog, id) ? 'book-outline' : 'lock-closed'}
        label={t('lesson.link', { title })}
        onPress={() => navigation.push('Lesson', { lessonId: id, isLookup: true })}
      />
    ));
}
