import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Shown above `message`, so that large text does not push it out of view. */
  summary?: ReactNode;
  message: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner and blocks both buttons while the confirmed action runs. */
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogPanel(props: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingBottom: insets.bottom + SPACING.xl }]}>
      <SlideIn style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {props.title}
            </Text>
            {props.summary}
            <Text color="textSubdued">{props.message}</Text>
          </Column>
          {props.children}
        </ScrollView>
        <Column gap="sm" style={styles.buttons}>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'destructive' : 'primary'}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            isDisabled={props.isBusy}
            onPress={props.onCancel}
          />
        </Column>
      </SlideIn>
    </View>
  );
}

export function Dialog(props: DialogProps): ReactNode {
  function cancelUnlessBusy(): void {
    if (!props.isBusy) props.onCancel();
  }

  return (
    <Overlay label={props.title} onClose={cancelUnlessBusy}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    marginVertical: 'auto',
    paddingHorizontal: SPACING.lg,
  },
  panel: {
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.lg },
  // The border shows that a long message continues behind the buttons.
  buttons: {
    padding: SPACING.xl,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
