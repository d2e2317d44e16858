import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { Badge } from '../ui/Badge';
import { useSurfaceStyle } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PreviewCardProps {
  caption: string;
  captionColor?: ColorName;
  text: string;
  /** A line below `text`. */
  detail?: string;
  badge?: { label: string; icon: IconName };
  leading?: ReactNode;
  /** A second control, shown in place of the chevron. */
  action?: ReactNode;
  onPress(): void;
}

/** A list entry that opens a question, a reviewed task, a topic or a legal summary. */
export function PreviewCard(props: PreviewCardProps): ReactNode {
  const { caption, captionColor = 'primaryText', text, leading, action, onPress } = props;
  const { detail, badge } = props;
  const label = [caption, text, detail, badge?.label].filter(Boolean).join(', ');
  return (
    <Row style={[useSurfaceStyle(), styles.card]}>
      <Touchable label={label} onPress={onPress} style={styles.body}>
        {leading}
        <Column gap="xs" isFlexible>
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
          <Text numberOfLines={3}>{text}</Text>
          {(detail ?? badge) && (
            <Row isWrapping style={styles.details}>
              <Text variant="small" color="textSubdued">
                {detail}
              </Text>
              {badge && <Badge tone="primary" {...badge} />}
            </Row>
          )}
        </Column>
        {!action && <Icon name="chevron-forward" color="textHint" size={18} />}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.md, borderRadius: RADIUS.card },
  details: { rowGap: SPACING.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
