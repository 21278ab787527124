import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { Screen } from '../../components/Screen';

export function PdfPasswordStep({ isRetry, onAnswer }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submitPassword = () => onAnswer(password);

  const footer = (
    <>
      <Button label={t('pdfPassword.open')} onPress={submitPassword} />
      <Button variant="link" label={t('common.cancel')} onPress={() => onAnswer(null)} />
    </>
  );
  return (
    <Screen title={t('pdfPassword.title')} footer={footer}>
      <AppText color="textMuted">{t('pdfPassword.message')}</AppText>
      <Field
        label={t('pdfPassword.label')}
        error={isRetry ? { message: 'validation.pdfPasswordWrong' } : undefined}
      >
        <Input
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          enterKeyHint="go"
          aria-label={t('pdfPassword.label')}
          hasError={isRetry}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </Field>
    </Screen>
  );
}
