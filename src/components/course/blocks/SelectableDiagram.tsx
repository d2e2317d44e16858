import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TINT_ALPHA, type ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import type { DiagramItem } from '../../../schemas/course';
import { LinkChip } from '../../content/LinkChip';
import { Column, Row } from '../../ui/Layout';
import { SlideIn } from '../../ui/SlideIn';
import { Text } from '../../ui/Text';
import { LinkedText } from '../LinkedText';

export interface FigureProps {
  items: DiagramItem[];
  color: ColorName;
  selectedIndex: number;
  onSelect(index: number): void;
}

interface SelectableDiagramProps extends Pick<FigureProps, 'items' | 'color'> {
  hint: string;
  /** Shows all texts at once, in place of the figure. */
  list: ReactNode;
  renderFigure(props: FigureProps): ReactNode;
}

/** A figure of the items' labels, above the text of the selected item. */
export function SelectableDiagram(props: SelectableDiagramProps): ReactNode {
  const { items, color, hint, list, renderFigure } = props;
  const { t } = useTranslation();
  const backgroundColor = `${useColors()[color]}${TINT_ALPHA}`;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isListShown, setIsListShown] = useState(false);
  const selectedItem = items[selectedIndex];
  return (
    <>
      {isListShown
        ? list
        : renderFigure({ items, color, selectedIndex, onSelect: setSelectedIndex })}
      {!isListShown && selectedItem && (
        <Column style={[styles.detail, { backgroundColor }]}>
          <SlideIn key={selectedIndex} distance={4}>
            <Text variant="bodyStrong" color={color} accessibilityLanguage="de">
              {selectedItem.label}
            </Text>
            <LinkedText richText={selectedItem.text} />
          </SlideIn>
        </Column>
      )}
      <Row isSpread style={styles.controls}>
        <Text variant="small" color="textHint">
          {!isListShown && hint}
        </Text>
        <LinkChip
          icon={isListShown ? 'shapes-outline' : 'list-outline'}
          label={t(isListShown ? 'lesson.showFigure' : 'lesson.showList')}
          onPress={() => setIsListShown(!isListShown)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  detail: { padding: SPACING.md, borderRadius: RADIUS.option },
  controls: { marginVertical: -SPACING.sm },
});
