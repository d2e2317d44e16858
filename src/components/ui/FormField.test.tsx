import { render, screen } from '@testing-library/react-native';

import { I18nContext } from '../../hooks/useTranslation';
import { createI18n } from '../../i18n/createI18n';
import { FormField } from './FormField';

function renderInput(props) {
  render(
    <I18nContext value={createI18n('de')}>
      <FormField label="Lernziel" {...props} />
    </I18nContext>,
  );
  return screen.getByLabelText('Lernziel');
}

test("the button above iOS's number pad is in the app's language", () => {
  expect(renderInput({ inputMode: 'numeric' })).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Fertig',
  );
});

test.each([true, false])('multiline: %s decides on autocorrection', (multiline) => {
  expect(renderInput({ multiline })).toHaveProp('autoCorrect', multiline);
});

test('a text near its limit shows its length', () => {
  renderInput({ value: '12345678', maxLength: 10 });
  expect(screen.getByText('8 von 10 Zeichen')).toBeVisible();
});

test('a short text shows no length', () => {
  renderInput({ value: '1234567', maxLength: 10 });
  expect(screen.queryByText(/Zeichen/)).toBeNull();
});
