import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LessonPage, LessonSection } from '../../schemas/course';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ScrollArea, type ScrollAreaRef } from '../ui/ScrollArea';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { ChapterBadge, getChapterColor, useLessonChapter } from './ChapterBadge';
import { LessonSectionView } from './LessonSectionView';
import { OpenLessonIdContext } from './TermSheet';

/** Keeps the row that opened the advanced section in view above it. */
const ADVANCED_SCROLL_MARGIN = 120;

interface LessonPageViewProps {
  lessonId: string;
  page: LessonPage;
  /** A collapsible section below the page. */
  advanced: LessonSection | null;
  isAdvancedInitiallyOpen?: boolean;
}

/** Give it the page's index as `key`. */
export function LessonPageView(props: LessonPageViewProps): ReactNode {
  const { lessonId, page, advanced, isAdvancedInitiallyOpen = false } = props;
  const { t } = useTranslation();
  const color = getChapterColor(useLessonChapter(lessonId));
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(isAdvancedInitiallyOpen);
  const scrollRef = useRef<ScrollAreaRef>(null);
  const isReducedMotion = useReducedMotion();
  useAnnouncement(page.title);

  function scrollToAdvanced({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - ADVANCED_SCROLL_MARGIN;
    scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
  }

  return (
    <OpenLessonIdContext value={lessonId}>
      <ScrollArea scrollRef={scrollRef}>
        <SlideIn distance={8}>
          <Column testID="lesson-page" gap="md">
            <Row>
              <ChapterBadge lessonId={lessonId} />
            </Row>
            <Text role="heading" variant="heading" accessibilityLanguage="de">
              {page.title}
            </Text>
            <LessonSectionView section={page} color={color} />
            {advanced && (
              <ListCard>
                <ListRow
                  {...t('lesson.advanced', { returnObjects: true })}
                  aria-expanded={isAdvancedOpen}
                  leading={<IconTile icon="telescope-outline" color={color} />}
                  trailing={
                    <Icon
                      name={isAdvancedOpen ? 'chevron-up' : 'chevron-down'}
                      color="textHint"
                      size={18}
                    />
                  }
                  onPress={() => setIsAdvancedOpen(!isAdvancedOpen)}
                />
              </ListCard>
            )}
            {advanced && isAdvancedOpen && (
              <Column onLayout={scrollToAdvanced}>
                <LessonSectionView section={advanced} color={color} />
              </Column>
            )}
          </Column>
        </SlideIn>
      </ScrollArea>
    </OpenLessonIdContext>
  );
}
