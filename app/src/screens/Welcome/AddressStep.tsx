import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { Button } from '../../components/shared/Button';
import { Checkbox } from '../../components/shared/Checkbox';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { FormField } from '../../components/shared/FormField';
import { Column } from '../../components/shared/Layout';
import { Notice } from '../../components/shared/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radius, useScheme } from '../../theme';
import { useAppleSignIn } from './hooks/useAppleSignIn';
import type { EmailSignIn } from './hooks/useEmailSignIn';
import { styles } from './Welcome.styles';

const emailRule = string()
  .trim()
  .required()
  .email()
  .matches(/\.\w{2,}$/);

export function AddressStep({ signIn }: { signIn: EmailSignIn }): ReactNode {
  const { t } = useTranslation();
  const apple = useAppleSignIn();
  const isOnline = useIsOnline();
  const isDark = useScheme() === 'dark';
  const [email, setEmail] = useState('');
  const [isAdult, setAdult] = useState(false);
  const [tried, setTried] = useState<'email' | 'apple' | null>(null);
  const isEmailValid = emailRule.isValidSync(email);

  function sendMail(): void {
    setTried('email');
    if (isAdult && isEmailValid && !signIn.isSending) signIn.sendMail(emailRule.cast(email));
  }
  function signInWithApple(): void {
    setTried('apple');
    if (isAdult) apple.signIn();
  }

  return (
    <Column gap="m">
      {signIn.isStrayLink && <Notice tone="warning" icon="smartphone" text={t('welcome.strayLink')} />}
      <FormField
        label={t('welcome.email')}
        placeholder={t('welcome.emailExample')}
        value={email}
        onChange={setEmail}
        error={tried === 'email' && !isEmailValid ? t('welcome.emailInvalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={sendMail}
      />
      <Checkbox
        label={t('welcome.adult')}
        value={isAdult}
        onChange={setAdult}
        error={tried && !isAdult ? t('welcome.adultRequired') : undefined}
      />
      {tried === 'apple' ? (
        <FailureNotice error={apple.error} onRetry={signInWithApple} />
      ) : (
        <FailureNotice error={signIn.error} onRetry={sendMail} />
      )}
      <Button
        label={t('welcome.sendLink')}
        onPress={sendMail}
        isBusy={signIn.isSending}
        disabled={!isOnline}
      />
      {apple.isOffered && (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
          cornerRadius={radius.control}
          style={styles.appleButton}
          onPress={signInWithApple}
        />
      )}
    </Column>
  );
}
