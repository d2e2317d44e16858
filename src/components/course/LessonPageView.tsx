import { useState, type ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import type { LessonPage, LessonSection } from '../../schemas/course';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ScrollArea } from '../ui/ScrollArea';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { ChapterBadge, getChapterColor, useLessonChapter } from './ChapterBadge';
import { LessonSectionView } from './LessonSectionView';
import { OpenLessonIdContext } from './TermSheet';
import { useScrollToLayout } from './useScrollToLayout';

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
  const { scrollRef, scrollToLayout } = useScrollToLayout();
  useAnnouncement(page.title);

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
              <Column onLayout={scrollToLayout}>
                <LessonSectionView section={advanced} color={color} />
              </Column>
            )}
          </Column>
        </SlideIn>
      </ScrollArea>
    </OpenLessonIdContext>
  );
}
