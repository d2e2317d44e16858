import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, TINT_ALPHA } from '../../constants/theme';
import { useEffectiveWidth } from '../../hooks/useFontScale';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import type { KeyFigure } from '../../schemas/course';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getChapterColor, useChapterTitle, useLessonChapter } from './ChapterBadge';

/** Below this effective width, an answer stands under its label. */
const TWO_COLUMN_WIDTH = 290;

function joinNumbersWithUnits(text: string): string {
  return text.replace(/(\d) (?=[A-Z%€])/g, '$1\u00a0');
}

interface KeyFigureTableProps {
  /** Figures of one chapter. */
  keyFigures: KeyFigure[];
  onSelect(keyFigure: KeyFigure): void;
}

export function KeyFigureTable({ keyFigures, onSelect }: KeyFigureTableProps): ReactNode {
  const styles = useStyles();
  const chapter = useLessonChapter(keyFigures[0]?.lessonId ?? '');
  const title = useChapterTitle(chapter);
  const color = getChapterColor(chapter);
  const backgroundColor = `${useColors()[color]}${TINT_ALPHA}`;
  const hasColumns = useEffectiveWidth() >= TWO_COLUMN_WIDTH;
  return (
    <Card style={styles.table}>
      <Text
        role="heading"
        variant="smallStrong"
        color={color}
        style={[styles.header, { backgroundColor }]}
      >
        {title}
      </Text>
      {keyFigures.map((keyFigure) => (
        <Touchable
          key={keyFigure.id}
          label={`${keyFigure.label}: ${keyFigure.answer}`}
          accessibilityLanguage="de"
          onPress={() => onSelect(keyFigure)}
          style={[styles.row, hasColumns && styles.columns]}
        >
          <View style={hasColumns && styles.label}>
            <Text>{keyFigure.label}</Text>
            <Text variant="small" color="textHint">
              {keyFigure.legalRef}
            </Text>
          </View>
          <Text variant="bodyStrong" color={color} style={hasColumns && styles.answer}>
            {joinNumbersWithUnits(keyFigure.answer)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  columns: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 4 },
  answer: { flex: 3, textAlign: 'right' },
}));
