import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface TitleProps {
  title: string;
  subtitle?: ReactNode;
}

function TitleBlock({
  title,
  subtitle,
  variant,
}: TitleProps & { variant: 'title' | 'heading' }): ReactNode {
  return (
    <Column isFlexible>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

export function BackButton({ kind = 'back' }: { kind?: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${kind}`)}
      onPress={closeScreen}
    />
  );
}

/** The header of a screen that covers the tabs. */
export function ScreenHeader({
  kind,
  ...props
}: TitleProps & { kind?: 'back' | 'close' }): ReactNode {
  return (
    <Row gap="md">
      <BackButton kind={kind} />
      <TitleBlock {...props} variant="heading" />
    </Row>
  );
}

export function TabHeader(props: TitleProps): ReactNode {
  return (
    <Row style={styles.tabHeader}>
      <TitleBlock {...props} variant="title" />
    </Row>
  );
}

const styles = StyleSheet.create({ tabHeader: { paddingTop: SPACING.xs } });
