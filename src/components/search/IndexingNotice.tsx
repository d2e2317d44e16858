import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Column, layout } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Stands at the top, where the keyboard does not cover it. */
export function IndexingNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={[layout.contentColumn, styles.notice]}>
      <ActivityIndicator aria-hidden size="large" color={useColors().primaryText} />
      <Text color="textSubdued" isCentered>
        {t('search.indexing')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 2 * SPACING.xxl } });
