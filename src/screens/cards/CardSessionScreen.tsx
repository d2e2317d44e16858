import type { ReactNode } from 'react';

import { CardSession } from '../../components/cards/CardSession';
import { CourseCardView } from '../../components/cards/CourseCardView';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { findCourseCard } from '../../domain/cards/cards';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function CardSessionScreen({ route }: ScreenProps<'CardSession'>): ReactNode {
  const catalog = useCatalog();
  const { cardIds } = route.params;
  if (!cardIds.every((id) => findCourseCard(catalog, id))) return <UnavailableContent />;
  return (
    <CardSession
      cardIds={cardIds}
      renderCard={(cardId, props) => {
        const card = findCourseCard(catalog, cardId);
        return card && <CourseCardView card={card} {...props} />;
      }}
    />
  );
}
