import { useState, type ReactNode } from 'react';

import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';

interface ShortenSheetProps {
  label: string;
  initialText: string;
  lengthLimit: number;
  /** Receives the edited text however the sheet closes, even if it is still too long. */
  onClose(text: string): void;
}

export function ShortenSheet({
  label,
  initialText,
  lengthLimit,
  onClose,
}: ShortenSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const excessLength = text.length - lengthLimit;
  const isTooLong = excessLength > 0;
  return (
    <Sheet
      title={t('concept.length.shorten')}
      onClose={() => onClose(text)}
      footer={
        <Button
          label={
            isTooLong
              ? t('concept.length.excess', { count: excessLength })
              : t('concept.length.apply')
          }
          isDisabled={isTooLong}
          onPress={() => onClose(text)}
        />
      }
    >
      <FormField label={label} multiline value={text} onChangeText={setText} />
    </Sheet>
  );
}
