import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countFullQuestions } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const FEATURES = [
  { name: 'questions', icon: 'albums-outline', color: 'HF1' },
  { name: 'standard', icon: 'stopwatch-outline', color: 'HF2' },
  { name: 'custom', icon: 'options-outline', color: 'HF3' },
  { name: 'offline', icon: 'cloud-offline-outline', color: 'HF4' },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  const fullCount = countFullQuestions(useCatalog().topics);
  return (
    <ListCard>
      {FEATURES.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          title={t(`unlock.features.${name}.title`, { fullCount })}
          subtitle={t(`unlock.features.${name}.subtitle`)}
          leading={<IconTile icon={icon} color={color} />}
        />
      ))}
    </ListCard>
  );
}
