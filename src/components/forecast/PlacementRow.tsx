import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { usePlacementTest } from './usePlacementTest';

export function PlacementRow(props: { onPress(): void; style?: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const { questionCount, minutes } = usePlacementTest();
  return (
    <ListRow
      {...props}
      title={t('placement.question')}
      subtitle={t('placement.summary', { questionCount, minutes })}
      leading={<IconTile icon="compass-outline" />}
    />
  );
}
