import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { MAX_QUERY_LENGTH } from '../../domain/search/search';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { Column, layout } from '../ui/Layout';
import { COMPACT_FONT_SCALE } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { Touchable } from '../ui/Touchable';

interface SearchBoxProps {
  label: string;
  placeholder: string;
  query: string;
  autoFocus?: boolean;
  onChange(query: string): void;
}

/** Fills the rest of a row. */
export function SearchBox({ query, onChange, ...props }: SearchBoxProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <Column isFlexible>
      <TextBox
        ref={inputRef}
        {...props}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        enterKeyHint="search"
        style={[styles.input, query !== '' && styles.clearableInput]}
      />
      <View style={[layout.centered, styles.accessory, styles.searchIcon]}>
        <Icon name="search-outline" color="textHint" />
      </View>
      {query !== '' && (
        <Touchable
          label={t('search.clear')}
          onPress={clearQuery}
          style={[layout.centered, styles.accessory, styles.clearButton]}
        >
          <Icon name="close-circle" color="textHint" />
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: MIN_TOUCH_SIZE },
  clearableInput: { paddingRight: MIN_TOUCH_SIZE },
  accessory: { position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_SIZE },
  searchIcon: { left: 0, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
