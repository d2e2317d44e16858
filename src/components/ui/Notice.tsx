import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'bulb-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle-outline',
  error: 'alert-circle',
};

export interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  /** Has the screen reader speak the notice when it appears. */
  isAnnounced?: boolean;
  /** Limits the font scale in a screen's header or footer, which does not scroll. */
  isPinned?: boolean;
}

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  isAnnounced,
  isPinned,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  const textProps = isPinned ? { maxFontSizeMultiplier: COMPACT_FONT_SCALE } : {};
  useAnnouncement(isAnnounced ? (title ?? message) : null);
  return (
    <Row gap="md" isTopAligned style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Column isFlexible>
        {title !== undefined && (
          <Text {...textProps} variant="bodyStrong">
            {title}
          </Text>
        )}
        <Text {...textProps} variant="small" color="textSubdued">
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text
              {...textProps}
              variant="bodyStrong"
              color={tone === 'neutral' ? 'primaryText' : foreground}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.card },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});
