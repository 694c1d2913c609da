import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { UnsavedNotice } from '../../components/shared/UnsavedNotice';
import { useProfile } from '../../hooks/useAccount';
import { useProfileForm } from '../../hooks/useProfileForm';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(useProfile().data ?? null, useNavigation().goBack);
  return (
    <Screen header={<StackHeader title={t('settings.answers')} />}>
      <ScrollBody>
        <UnsavedNotice form={form} />
        <ProfileFields form={form} />
        <SubmitButton label={t('common.save')} form={form} />
      </ScrollBody>
    </Screen>
  );
}
