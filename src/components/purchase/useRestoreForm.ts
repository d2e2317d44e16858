import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { normalizeOrderId, normalizeRestoreCode } from '../../domain/purchase/restoreCode';
import type { RestoreResult } from '../../store/purchaseStore';
import { useStores } from '../../hooks/useStores';

interface FieldState {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

interface RestoreForm {
  orderIdField: FieldState;
  codeField: FieldState;
  hasInput: boolean;
  isSubmitting: boolean;
  failure: Exclude<RestoreResult, 'restored'> | null;
  submitForm(): Promise<void>;
}

export function useRestoreForm(
  orderIdInput: RefObject<TextInput | null>,
  codeInput: RefObject<TextInput | null>,
): RestoreForm {
  const { t } = useTranslation();
  const { purchase } = useStores();
  const [orderId, setOrderId] = useState('');
  const [code, setCode] = useState('');
  const [status, setStatus] = useState<RestoreResult | 'editing' | 'incomplete' | 'submitting'>(
    'editing',
  );
  const isOrderIdMissing = normalizeOrderId(orderId) === '';
  const isCodeMissing = normalizeRestoreCode(code) === '';
  const showsErrors = status === 'incomplete';

  return {
    orderIdField: {
      value: orderId,
      error: showsErrors && isOrderIdMissing ? t('restore.orderIdMissing') : null,
      onChangeText: setOrderId,
    },
    codeField: {
      value: code,
      error: showsErrors && isCodeMissing ? t('restore.codeMissing') : null,
      onChangeText: setCode,
    },
    hasInput: orderId !== '' || code !== '',
    isSubmitting: status === 'submitting',
    failure: status === 'refused' || status === 'refunded' || status === 'retry' ? status : null,
    async submitForm() {
      if (isOrderIdMissing || isCodeMissing) {
        (isOrderIdMissing ? orderIdInput : codeInput).current?.focus();
        return setStatus('incomplete');
      }
      Keyboard.dismiss();
      setStatus('submitting');
      setStatus(await purchase.restoreWithCode(orderId, code));
    },
  };
}
