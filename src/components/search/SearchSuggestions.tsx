import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { SUGGESTIONS } from '../../domain/search/suggestions';
import { useTranslation } from '../../hooks/useTranslation';
import { LinkChip } from '../content/LinkChip';
import { Column, Row } from '../ui/Layout';
import { ScrollArea } from '../ui/ScrollArea';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** Starts at the top, since the keyboard covers the lower half of the screen. */
export function SearchSuggestions({ onSelect }: { onSelect(query: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollArea>
      <Column gap="xs" style={styles.prompt}>
        <Text role="heading" variant="heading">
          {t('search.prompt.title')}
        </Text>
        <Text color="textSubdued">{t('search.prompt.message')}</Text>
      </Column>
      {SUGGESTIONS.map(({ group, queries }) => (
        <Section key={group} title={t(`search.suggestions.${group}`)}>
          <Row isWrapping style={styles.chips}>
            {queries.map((query) => (
              <LinkChip
                key={query}
                icon="search-outline"
                label={query}
                onPress={() => onSelect(query)}
              />
            ))}
          </Row>
        </Section>
      ))}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ prompt: { paddingTop: SPACING.md }, chips: { rowGap: 0 } });
