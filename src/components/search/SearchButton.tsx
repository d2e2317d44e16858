import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
