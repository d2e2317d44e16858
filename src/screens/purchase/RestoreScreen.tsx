import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { COMPACT_FONT_SCALE, Text } from '../../components/ui/Text';
import { PurchaseStatusNotice } from '../../components/purchase/PurchaseStatusNotice';
import { useContactAction } from '../../components/purchase/useContactAction';
import { useDismissOutcomeOnBlur } from '../../components/purchase/useDismissOutcomeOnBlur';
import { useRestoreForm } from '../../components/purchase/useRestoreForm';
import { isPurchaseBusy } from '../../domain/purchase/purchaseState';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

const MAX_INPUT_LENGTH = 100;

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const { entitlements, purchase } = useStores();
  const isUnlocked = useStore(entitlements, ({ entitlement }) => entitlement !== null);
  const isMarketplaceBusy = useStore(purchase, isPurchaseBusy);
  const orderIdInput = useRef<TextInput>(null);
  const codeInput = useRef<TextInput>(null);
  const form = useRestoreForm(orderIdInput, codeInput);
  const { state } = form;
  const offersRetry = state.status === 'failed' && state.reason !== 'refused';
  const createContactAction = useContactAction();
  useDismissOutcomeOnBlur();

  useEffect(() => {
    if (isUnlocked) navigation.popTo('Unlock');
  }, [isUnlocked, navigation]);

  const footer = (
    <>
      {state.status === 'refunded' && (
        <Notice
          tone="error"
          isAnnounced
          isPinned
          {...t('unlock.status.refunded', { returnObjects: true })}
          action={createContactAction(form.orderIdField.value)}
        />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="error"
          isAnnounced
          isPinned
          {...t(`restore.failures.${state.reason}`, { returnObjects: true })}
        />
      )}
      <Button
        label={t(offersRetry ? 'common.retry' : 'restore.withCode')}
        variant={form.hasInput ? 'primary' : 'secondary'}
        isBusy={state.status === 'submitting'}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('restore.title')} />} footer={footer}>
      <ScrollArea>
        <PurchaseStatusNotice />
        <Card>
          <Text color="textSubdued">{t('restore.marketplaceExplanation')}</Text>
          <Button
            label={t('restore.withMarketplace')}
            variant={form.hasInput ? 'secondary' : 'primary'}
            isBusy={isMarketplaceBusy}
            onPress={purchase.restoreFromMarketplace}
          />
        </Card>
        <Section title={t('restore.formTitle')}>
          <Card>
            <Text variant="small" color="textSubdued">
              {t('restore.formExplanation')}
            </Text>
            <FormField
              {...form.orderIdField}
              ref={orderIdInput}
              label={t('restore.orderId')}
              maxLength={MAX_INPUT_LENGTH}
              autoCapitalize="characters"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => codeInput.current?.focus()}
            />
            <FormField
              {...form.codeField}
              ref={codeInput}
              label={t('restore.code')}
              maxLength={MAX_INPUT_LENGTH}
              autoCapitalize="characters"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              enterKeyHint="go"
              onSubmitEditing={form.submitForm}
            />
          </Card>
        </Section>
      </ScrollArea>
    </Screen>
  );
}
