import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { Badge } from '../ui/Badge';
import { useSurfaceStyle } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { RowContent } from '../ui/RowContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** At the normal font size. */
const LINE_COUNT = 3;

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
  const lineCount = Math.ceil(LINE_COUNT * useFontScale());
  const chevron = !action && <Icon name="chevron-forward" color="textHint" size={18} />;
  return (
    <Row style={[useSurfaceStyle(), styles.card]}>
      <Touchable label={label} onPress={onPress} style={styles.body}>
        <RowContent leading={leading} trailing={chevron} style={styles.texts}>
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
          <Text numberOfLines={lineCount}>{text}</Text>
          {(detail ?? badge) && (
            <Row isWrapping style={styles.details}>
              <Text variant="small" color="textSubdued">
                {detail}
              </Text>
              {badge && <Badge tone="primary" {...badge} />}
            </Row>
          )}
        </RowContent>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.md, borderRadius: RADIUS.card },
  texts: { gap: SPACING.xs },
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
