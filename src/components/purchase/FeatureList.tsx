import type { ReactNode } from 'react';

import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** A feature is listed if the full pack holds any of its `content`. */
const FEATURES = [
  { name: 'questions', content: 'questions', icon: 'albums-outline', color: 'HF1' },
  { name: 'course', content: 'lessons', icon: 'book-outline', color: 'HF2' },
  { name: 'simulations', content: 'questions', icon: 'stopwatch-outline', color: 'HF3' },
  { name: 'cards', content: 'glossaryTerms', icon: 'copy-outline', color: 'HF4' },
  { name: 'practicalExam', content: 'examinerQuestions', icon: 'easel-outline', color: 'CROSS' },
  { name: 'law', content: 'legalSummaries', icon: 'library-outline', color: 'HF1' },
  { name: 'offline', content: 'questions', icon: 'cloud-offline-outline', color: 'HF2' },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  const { fullCounts } = useCatalog();
  const features = FEATURES.filter(({ content }) => fullCounts[content] > 0);
  return (
    <ListCard>
      {features.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          title={t(`unlock.features.${name}.title`, fullCounts)}
          subtitle={t(`unlock.features.${name}.subtitle`, fullCounts)}
          leading={<IconTile icon={icon} color={color} />}
        />
      ))}
    </ListCard>
  );
}
