import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { layout, Row } from './Layout';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Shown between the title and the close button. The title then keeps its normal size. */
  accessory?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function SheetPanel(props: SheetProps): ReactNode {
  const { title, onClose, accessory, children, footer, scrollRef } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SlideIn distance={160} style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <Row gap="md" style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={accessory ? 1 : COMPACT_FONT_SCALE}
          style={layout.flexible}
        >
          {title}
        </Text>
        {accessory}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SlideIn>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
