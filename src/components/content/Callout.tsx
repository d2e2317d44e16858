import type { ReactNode } from 'react';

import { TINT_ALPHA, TONES, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const APPEARANCES = {
  remember: { tone: 'primary', icon: 'bulb-outline' },
  trap: { tone: 'warning', icon: 'warning-outline' },
  example: { tone: 'neutral', icon: 'chatbubble-ellipses-outline' },
} as const;

interface CalloutProps {
  kind: keyof typeof APPEARANCES;
  /** The colour of an example's label. */
  color?: ColorName;
  children: ReactNode;
}

export function Callout({ kind, color, children }: CalloutProps): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCES[kind];
  const { foreground } = TONES[tone];
  const labelColor = tone === 'neutral' ? color : foreground;
  const borderColor = `${useColors()[foreground]}${TINT_ALPHA}`;
  return (
    <Card tone={tone} style={{ borderColor }}>
      <Column gap="xs">
        <Row>
          <Icon name={icon} color={labelColor} size={16} />
          <Text variant="label" color={labelColor}>
            {t(`lesson.callouts.${kind}`)}
          </Text>
        </Row>
        {children}
      </Column>
    </Card>
  );
}
