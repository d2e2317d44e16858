import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ScenarioBarProps {
  caseLabel?: string;
  color: ColorName;
  isRepeated: boolean;
  isExpanded: boolean;
  onPress(): void;
}

export function ScenarioBar(props: ScenarioBarProps): ReactNode {
  'use memo';
  const { caseLabel, color, isRepeated, isExpanded, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(isRepeated ? 'question.sameScenario' : 'question.scenario');
  const hasCaseLabel = caseLabel !== undefined;
  return (
    <Touchable
      label={caseLabel ? `${caseLabel}, ${title}` : title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.bar}
    >
      <Icon name="document-text-outline" color={color} size={18} />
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
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primaryText" size={18} />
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
