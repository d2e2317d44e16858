import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../hooks/useStores';
import { isPurchasePending } from '../../store/purchaseStore';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

/** The price and the main button of the offer, in each of its states. */
export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { marketplaceUrls } = useServices().configuration;
  const { purchase } = useStores();
  const { offer, status } = useStore(purchase);
  const marketplaceUrl = Platform.OS === 'ios' ? marketplaceUrls.ios : marketplaceUrls.android;

  if (status === 'verifying')
    return <Button label={t('unlock.verifying')} isBusy onPress={purchase.buyFullVersion} />;
  if (isPurchasePending(status))
    return (
      <Button
        icon="refresh"
        label={t('unlock.checkAgain')}
        onPress={purchase.synchronizePurchase}
      />
    );
  switch (offer.status) {
    case 'loading':
      return (
        <Button label={t('unlock.loadingPrice')} isBusy isDisabled onPress={purchase.loadOffer} />
      );
    case 'offline':
      return <Button icon="refresh" label={t('common.retry')} onPress={purchase.loadOffer} />;
    case 'unavailable':
      return (
        <Button
          icon="open-outline"
          label={t('unlock.openStorePage')}
          onPress={() => openBrowserAsync(marketplaceUrl)}
        />
      );
    case 'ready':
      return (
        <>
          <Row isWrapping style={styles.price}>
            <Text variant="title">{offer.price}</Text>
            <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('unlock.oneTime')}
            </Text>
          </Row>
          <Button
            label={t('unlock.buy')}
            isBusy={status === 'waitingForStore'}
            onPress={purchase.buyFullVersion}
          />
        </>
      );
  }
}

const styles = StyleSheet.create({ price: { alignItems: 'baseline', justifyContent: 'center' } });
