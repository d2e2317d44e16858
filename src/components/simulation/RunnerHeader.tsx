import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useStores';
import type { OpenSimulation } from '../../schemas/progress';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { CountdownClock } from './CountdownClock';

interface RunnerHeaderProps {
  session: OpenSimulation;
  questionId: string;
  onPause(): void;
}

export function RunnerHeader({ session, questionId, onPause }: RunnerHeaderProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const isFlagged = session.flagged.includes(questionId);
  const position = { number: session.taskIndex + 1, totalCount: session.questionIds.length };
  return (
    <>
      <Row>
        <IconButton icon="pause" label={t('runner.pause')} onPress={onPause} />
        <Column isFlexible style={layout.centered}>
          <CountdownClock durationSec={session.durationSec} />
          <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('runner.progress', position)}
          </Text>
        </Column>
        <IconButton
          icon={isFlagged ? 'flag' : 'flag-outline'}
          color={isFlagged ? 'warning' : 'text'}
          label={t(isFlagged ? 'runner.unflag' : 'runner.flag')}
          onPress={() => simulation.toggleFlag(questionId)}
        />
      </Row>
      <ProgressBar fraction={position.number / position.totalCount} />
    </>
  );
}
