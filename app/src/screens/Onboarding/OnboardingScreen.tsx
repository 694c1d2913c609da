import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Checkbox } from '../../components/shared/Checkbox';
import { Entrance } from '../../components/shared/Entrance';
import { FieldGroup } from '../../components/shared/FieldGroup';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useSignOut } from '../../hooks/useAccount';
import { useProfileForm } from '../../hooks/useProfileForm';
import { styles } from './Onboarding.styles';

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(null);
  const signOut = useSignOut();
  return (
    <Screen>
      <ScrollBody>
        <Entrance style={styles.intro}>
          <AppText variant="display" level={1}>
            {t('profile.onboardingTitle')}
          </AppText>
          <AppText color="secondary">{t('profile.onboardingText')}</AppText>
        </Entrance>
        <ProfileFields form={form} />
        <FieldGroup label={t('profile.consentTitle')} hint={t('profile.consentText')}>
          <Checkbox label={t('profile.consent')} {...form.field('aiConsent')} />
        </FieldGroup>
        <SubmitButton label={t('profile.finish')} form={form} />
        <Button isSmall kind="quiet" label={t('settings.signOut')} onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
