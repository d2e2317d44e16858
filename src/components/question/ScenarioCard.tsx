import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ScenarioCard({
  text,
  isRepeated,
}: {
  text: string;
  isRepeated: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isRepeated);
  const label = t(isRepeated ? 'question.sameScenario' : 'question.scenario');
  return (
    <Card style={styles.card}>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="textHint" style={layout.flexible}>
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textHint" />
      </Touchable>
      {isExpanded && (
        <Text color="textSubdued" accessibilityLanguage="de" style={styles.text}>
          {text}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  text: { marginTop: -SPACING.xs, paddingBottom: SPACING.lg },
});
