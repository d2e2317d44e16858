import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../../constants/theme';
import { UnavailableContent } from '../content/UnavailableContent';
import { useLockReason } from '../content/useLockReason';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, layout } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { PointList } from '../ui/PointList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';

interface LockedFeatureProps {
  title: string;
  headline: string;
  /** What the feature holds. */
  points: readonly string[];
  icon: IconName;
  color?: ColorName;
}

/** Replaces a screen that needs the purchase, the download or the update. */
export function LockedFeature({
  title,
  headline,
  points,
  icon,
  color,
}: LockedFeatureProps): ReactNode {
  const { action, ...notice } = useLockReason();
  if (!action) return <UnavailableContent />;
  return (
    <Screen header={<ScreenHeader title={title} />} footer={<Button {...action} />}>
      <ScrollArea>
        <Column gap="md" style={[layout.centered, styles.hero]}>
          <IconTile icon={icon} color={color} size={96} />
          <Text role="heading" variant="heading" isCentered>
            {headline}
          </Text>
        </Column>
        <Card>
          <PointList points={points} color={color} />
        </Card>
        <Notice {...notice} />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: SPACING.xl } });
