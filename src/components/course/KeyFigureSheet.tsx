import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { KeyFigure } from '../../schemas/course';
import { LinkChip } from '../content/LinkChip';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { getChapterColor, useLessonChapter } from './ChapterBadge';
import { LessonButton } from './LessonButton';

export function KeyFigureSheet({
  keyFigure,
  onClose,
}: {
  keyFigure: KeyFigure;
  onClose(): void;
}): ReactNode {
  const { label, question, answer, note, legalRef, lessonId } = keyFigure;
  const navigation = useAppNavigation();
  const color = getChapterColor(useLessonChapter(lessonId));

  function openSection(): void {
    onClose();
    navigation.push('LegalSection', { citation: legalRef });
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<LessonButton lessonId={lessonId} onLeave={onClose} />}
    >
      <Text color="textSubdued" accessibilityLanguage="de">
        {question}
      </Text>
      <Text variant="heading" color={color} accessibilityLanguage="de">
        {answer}
      </Text>
      {note !== null && <Text accessibilityLanguage="de">{note}</Text>}
      <Row>
        <LinkChip label={legalRef} onPress={openSection} />
      </Row>
    </Sheet>
  );
}
