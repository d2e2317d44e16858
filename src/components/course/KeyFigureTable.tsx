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
const TWO_COLUMN_WIDTH = 340;

function joinNumbersWithUnits(text: string): string {
  return text.replace(/(\d) (?=[A-Z%€])/g, '$1\u00a0');
}

function KeyFigureRow({
  keyFigure,
  onPress,
}: {
  keyFigure: KeyFigure;
  onPress(): void;
}): ReactNode {
  const { label, answer, legalRef, lessonId } = keyFigure;
  const styles = useStyles();
  const color = getChapterColor(useLessonChapter(lessonId));
  const hasColumns = useEffectiveWidth() >= TWO_COLUMN_WIDTH;
  const answerText = (
    <Text variant="bodyStrong" color={color} style={hasColumns && styles.answer}>
      {joinNumbersWithUnits(answer)}
    </Text>
  );
  return (
    <Touchable
      label={`${label}: ${answer}`}
      accessibilityLanguage="de"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.label}>
        <Text>{joinNumbersWithUnits(label)}</Text>
        {!hasColumns && answerText}
        <Text variant="small" color="textHint">
          {legalRef}
        </Text>
      </View>
      {hasColumns && answerText}
    </Touchable>
  );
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
        <KeyFigureRow
          key={keyFigure.id}
          keyFigure={keyFigure}
          onPress={() => onSelect(keyFigure)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 4 },
  answer: { flex: 3, textAlign: 'right' },
}));
