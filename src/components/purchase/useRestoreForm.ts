import { useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { RestoreResult } from '../../domain/purchase/purchaseState';
import { normalizeOrderId, normalizeRestoreCode } from '../../domain/purchase/restoreCode';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

type FormState = { status: 'editing' | 'incomplete' | 'submitting' } | RestoreResult;

interface FieldState {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

interface RestoreForm {
  orderIdField: FieldState;
  codeField: FieldState;
  hasInput: boolean;
  state: FormState;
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
  const [state, setState] = useState<FormState>({ status: 'editing' });
  const isOrderIdMissing = normalizeOrderId(orderId) === '';
  const isCodeMissing = normalizeRestoreCode(code) === '';
  const showsErrors = state.status === 'incomplete';

  /** A notice about the previous input or the marketplace account no longer applies. */
  function editField(setValue: (text: string) => void, text: string): void {
    setValue(text);
    purchase.dismissOutcome();
    if (state.status === 'failed' || state.status === 'refunded') setState({ status: 'editing' });
  }

  return {
    orderIdField: {
      value: orderId,
      error: showsErrors && isOrderIdMissing ? t('restore.orderIdMissing') : null,
      onChangeText: (text) => editField(setOrderId, text),
    },
    codeField: {
      value: code,
      error: showsErrors && isCodeMissing ? t('restore.codeMissing') : null,
      onChangeText: (text) => editField(setCode, text),
    },
    hasInput: orderId !== '' || code !== '',
    state,
    async submitForm() {
      if (state.status === 'submitting') return;
      purchase.dismissOutcome();
      if (isOrderIdMissing || isCodeMissing) {
        (isOrderIdMissing ? orderIdInput : codeInput).current?.focus();
        return setState({ status: 'incomplete' });
      }
      Keyboard.dismiss();
      setState({ status: 'submitting' });
      setState(await purchase.restoreWithCode(orderId, code));
    },
  };
}
