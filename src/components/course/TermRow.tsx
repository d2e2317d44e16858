import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import type { GlossaryTerm } from '../../schemas/course';
import { useSurfaceStyle } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function TermRow({ term, onPress }: { term: GlossaryTerm; onPress(): void }): ReactNode {
  const surfaceStyle = useSurfaceStyle();
  return (
    <ListRow
      title={term.term}
      accessibilityLanguage="de"
      onPress={onPress}
      style={[surfaceStyle, styles.row]}
    >
      <Text variant="small" color="textSubdued" numberOfLines={2}>
        {term.definition}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
