import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useKeyedState } from '../../hooks/useKeyedState';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { Card } from '../ui/Card';
import { layout, MAX_TWO_COLUMN_WIDTH } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { ScenarioBar } from './ScenarioBar';

const MIN_TWO_COLUMN_WIDTH = 768;
/** From this offset, the start of an expanded scenario is out of view. */
const SCROLLED_OFFSET = 24;

export interface TaskScrollProps {
  /** Goes first in the task's scrolling content. */
  scenarioCard: ReactNode;
  onScrollOffsetChange(offset: number): void;
}

interface ScenarioLayoutProps {
  question: Question;
  caseLabel?: string;
  isRepeated: boolean;
  renderTask(props: TaskScrollProps): ReactNode;
}

/**
 * Shows the scenario beside the task on a tablet. On a phone, a fixed bar expands it above the task,
 * or opens it in a sheet once the task is scrolled, which keeps the scroll position.
 */
export function ScenarioLayout(props: ScenarioLayoutProps): ReactNode {
  'use memo';
  const {
    question: { id, scenario, field },
    caseLabel,
    isRepeated,
    renderTask,
  } = props;
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const [isExpanded, setIsExpanded] = useKeyedState(id, !isRepeated);
  const [isScrolled, setIsScrolled] = useKeyedState(id, false);
  const [isSheetOpen, setIsSheetOpen] = useKeyedState(id, false);
  const text = scenario !== null && <Text accessibilityLanguage="de">{scenario}</Text>;
  const scenarioCard = text && !isWide && isExpanded && <Card>{text}</Card>;

  function toggleScenario(): void {
    Keyboard.dismiss();
    if (isScrolled) setIsSheetOpen(true);
    else setIsExpanded(!isExpanded);
  }

  return (
    <SlideIn animationKey={id} distance={0} style={styles.columns}>
      {text && isWide && (
        <ScrollView
          key={scenario}
          tabIndex={0}
          style={layout.flexible}
          contentContainerStyle={styles.sideColumn}
        >
          <Card>
            <Text variant="label" color={field}>
              {caseLabel ?? t('question.scenario')}
            </Text>
            {text}
          </Card>
        </ScrollView>
      )}
      <View style={styles.taskColumn}>
        {text && !isWide && (
          <View style={layout.contentColumn}>
            <ScenarioBar
              caseLabel={caseLabel}
              color={field}
              isRepeated={isRepeated}
              isExpanded={isExpanded && !isScrolled}
              onPress={toggleScenario}
            />
          </View>
        )}
        {renderTask({
          scenarioCard,
          onScrollOffsetChange: (offset) => setIsScrolled(offset > SCROLLED_OFFSET),
        })}
      </View>
      {isSheetOpen && (
        <Sheet title={t('question.scenario')} onClose={() => setIsSheetOpen(false)}>
          {text}
        </Sheet>
      )}
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_TWO_COLUMN_WIDTH,
    alignSelf: 'center',
  },
  sideColumn: { paddingLeft: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  taskColumn: { flex: 1.25 },
});
