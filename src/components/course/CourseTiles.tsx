import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStylesHook } from '../../hooks/useTheme';
import { useDueCards } from '../cards/useDueCards';
import { useSurfaceStyle } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Below this window width at normal text size, the tiles form two rows. */
const SINGLE_ROW_WIDTH = 320;

const TILES = [
  { route: 'Cards', icon: 'copy-outline', labelKey: 'cards.title' },
  { route: 'KeyFigures', icon: 'calculator-outline', labelKey: 'keyFigures.shortTitle' },
  { route: 'Glossary', icon: 'text-outline', labelKey: 'glossary.title' },
  { route: 'PracticalExam', icon: 'easel-outline', labelKey: 'practicalExam.shortTitle' },
] as const;

export function CourseTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const dueCount = useDueCards().length;
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale >= SINGLE_ROW_WIDTH ? '22%' : '45%';
  return (
    <Row isWrapping>
      {TILES.map(({ route, icon, labelKey }) => {
        const hasBadge = route === 'Cards' && dueCount > 0;
        return (
          <Touchable
            key={route}
            label={hasBadge ? t('cards.due', { count: dueCount }) : t(labelKey)}
            onPress={() => navigation.navigate(route)}
            style={[surfaceStyle, styles.tile, { minWidth }]}
          >
            <IconTile icon={icon} />
            <Text variant="caption" color="textSubdued" isCentered>
              {t(labelKey)}
            </Text>
            {hasBadge && (
              <View style={styles.badge}>
                <Text
                  variant="tab"
                  color="onPrimary"
                  isCentered
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {dueCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '50%',
    minWidth: 18,
    marginLeft: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
