import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getOfferAction } from '../../domain/purchase/purchaseState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

/** The price and the main button of the offer, in each of its states. */
function MainAction(): ReactNode {
  const { t } = useTranslation();
  const { marketplaceUrls } = useServices().configuration;
  const { offer, purchase } = useStores();
  const action = getOfferAction(useStore(offer), useStore(purchase));
  const marketplaceUrl = Platform.OS === 'ios' ? marketplaceUrls.ios : marketplaceUrls.android;

  function reloadOffer(): void {
    purchase.dismissOutcome();
    void offer.loadOffer();
  }

  switch (action.kind) {
    case 'verifying':
      return <Button label={t('unlock.verifying')} isBusy onPress={purchase.buyFullVersion} />;
    case 'checkAgain':
      return (
        <Button
          icon="refresh"
          label={t('unlock.checkAgain')}
          onPress={purchase.synchronizePurchase}
        />
      );
    case 'loadingPrice':
      return (
        <Button label={t('unlock.loadingPrice')} isBusy isDisabled onPress={offer.loadOffer} />
      );
    case 'reloadOffer':
      return <Button icon="refresh" label={t('common.retry')} onPress={reloadOffer} />;
    case 'openMarketplace':
      return (
        <Row>
          <Button
            icon="refresh"
            isIconOnly
            variant="secondary"
            label={t('common.retry')}
            onPress={reloadOffer}
          />
          <Column isFlexible>
            <Button
              label={t('unlock.openMarketplace')}
              onPress={() => openBrowserAsync(marketplaceUrl)}
            />
          </Column>
        </Row>
      );
    case 'buy':
      return (
        <>
          <Row isWrapping style={styles.price}>
            <Text variant="title">{action.price}</Text>
            <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('unlock.oneTime')}
            </Text>
          </Row>
          <Button
            label={t('unlock.buy')}
            isBusy={action.isBusy}
            onPress={purchase.buyFullVersion}
          />
        </>
      );
  }
}

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <MainAction />
      <Button
        variant="plain"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'baseline', justifyContent: 'center' } });
