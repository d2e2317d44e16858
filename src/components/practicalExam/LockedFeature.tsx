import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { UnavailableContent } from '../content/UnavailableContent';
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') return <UnavailableContent />;
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t(`missingContent.${access}.action`)}
          onPress={() => navigation.navigate('Unlock')}
        />
      }
    >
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
        <Notice
          icon={access === 'locked' ? 'lock-closed-outline' : 'cloud-download-outline'}
          message={t(`lockedContent.${access}`)}
        />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: SPACING.xl } });
