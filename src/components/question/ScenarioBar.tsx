import { useContext, type ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useQuestion } from './useQuestion';
import { ScenarioContext } from './useScenarioState';

export function ScenarioBar({ onPress }: { onPress(): void }): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const styles = useStyles();
  const { scenario, field } = useQuestion();
  const { caseLabel, isRepeated, isExpanded, isScrolled } = useContext(ScenarioContext);
  if (scenario === null) return null;
  const isCardVisible = isExpanded && !isScrolled;
  const title = t(isRepeated ? 'question.sameScenario' : 'question.scenario');
  const hasCaseLabel = caseLabel !== undefined;
  return (
    <Touchable
      label={caseLabel ? `${caseLabel}, ${title}` : title}
      aria-expanded={isCardVisible}
      onPress={onPress}
      style={styles.bar}
    >
      <Icon name="document-text-outline" color={field} size={18} />
      <Text
        variant="smallStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layout.flexible}
      >
        {caseLabel ?? title}
      </Text>
      {hasCaseLabel && (
        <Text variant="smallStrong" color="primaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('question.scenarioShort')}
        </Text>
      )}
      <Icon name={isCardVisible ? 'chevron-up' : 'chevron-down'} color="primaryText" size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
