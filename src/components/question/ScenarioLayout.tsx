import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Card } from '../ui/Card';
import { layout, MAX_TWO_COLUMN_WIDTH } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { ScenarioBar } from './ScenarioBar';
import { useQuestion } from './useQuestion';
import { ScenarioContext, useScenarioState } from './useScenarioState';

const MIN_TWO_COLUMN_WIDTH = 768;

function ScenarioText({ children }: { children: string }): ReactNode {
  return <Text accessibilityLanguage="de">{children}</Text>;
}

function ScenarioCard(): ReactNode {
  'use memo';
  const { scenario } = useQuestion();
  const { isExpanded } = useContext(ScenarioContext);
  if (scenario === null || !isExpanded) return null;
  return (
    <Card>
      <ScenarioText>{scenario}</ScenarioText>
    </Card>
  );
}

export interface TaskScrollProps {
  /** Goes first in the task's scrolling content. */
  scenarioCard: ReactNode;
  onScrollOffsetChange(offset: number): void;
}

interface ScenarioLayoutProps {
  caseLabel?: string;
  renderTask(props: TaskScrollProps): ReactNode;
}

/**
 * Shows the scenario beside the task on a tablet. On a phone, a fixed bar expands it above the task,
 * or opens it in a sheet once the task is scrolled, which keeps the scroll position.
 */
export function ScenarioLayout({ caseLabel, renderTask }: ScenarioLayoutProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const question = useQuestion();
  const { id, scenario, field } = question;
  const isWide = useWindowSize().width >= MIN_TWO_COLUMN_WIDTH;
  const { state, toggleScenario, closeSheet, setScrollOffset } = useScenarioState(question);

  // One element, which the compiler reuses although `animationKey` changes.
  const columns = (
    <>
      {isWide && scenario !== null && (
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
            <ScenarioText>{scenario}</ScenarioText>
          </Card>
        </ScrollView>
      )}
      <View style={styles.taskColumn}>
        {!isWide && (
          <View style={layout.contentColumn}>
            <ScenarioBar onPress={toggleScenario} />
          </View>
        )}
        {renderTask({
          scenarioCard: !isWide && <ScenarioCard />,
          onScrollOffsetChange: setScrollOffset,
        })}
      </View>
      {state.isSheetOpen && scenario !== null && (
        <Sheet title={t('question.scenario')} onClose={closeSheet}>
          <ScenarioText>{scenario}</ScenarioText>
        </Sheet>
      )}
    </>
  );
  return (
    <ScenarioContext value={{ ...state, caseLabel }}>
      <SlideIn animationKey={id} distance={0} style={styles.columns}>
        {columns}
      </SlideIn>
    </ScenarioContext>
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
