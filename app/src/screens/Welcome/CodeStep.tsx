import { LIMITS } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { FormField } from '../../components/shared/FormField';
import { Column, Row } from '../../components/shared/Layout';
import { useFeedback } from '../../contexts/feedback/FeedbackProvider';
import { type EmailSignIn, isWholeCode } from './hooks/useEmailSignIn';

export function CodeStep({ email, signIn }: { email: string; signIn: EmailSignIn }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [code, setCode] = useState('');

  function submit(): void {
    if (isWholeCode(code)) signIn.submitCode(code);
  }
  function resend(): void {
    setCode('');
    signIn.sendMail(email, { onSuccess: () => toast(t('welcome.resent')) });
  }

  return (
    <Column gap="m">
      <FormField
        label={t('welcome.code')}
        placeholder={t('welcome.codeExample', { digits: LIMITS.signInCodeDigits })}
        value={code}
        onChange={setCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <FailureNotice error={signIn.error} />
      <Button
        label={t('welcome.signIn')}
        onPress={submit}
        isBusy={signIn.isVerifying}
        disabled={!isWholeCode(code)}
      />
      <Row spreads wraps>
        <Button isSmall kind="plain" label={t('welcome.resend')} onPress={resend} isBusy={signIn.isSending} />
        <Button isSmall kind="plain" label={t('welcome.startOver')} onPress={signIn.startOver} />
      </Row>
    </Column>
  );
}
