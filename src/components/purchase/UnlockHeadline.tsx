import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Column, layout } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** In a lower window, the logo would push the features or the status out of view. */
const MIN_HEIGHT_FOR_LOGO = 700;

export function UnlockHeadline({ title, message }: { title: string; message: string }): ReactNode {
  const showsLogo = useWindowSize().height / useFontScale() >= MIN_HEIGHT_FOR_LOGO;
  return (
    <Column gap="sm" style={[layout.centered, styles.headline]}>
      {showsLogo && <Logo size={68} />}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSubdued" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { paddingVertical: SPACING.sm } });
