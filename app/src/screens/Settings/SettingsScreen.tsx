import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { AppText } from '../../components/shared/AppText';
import { Avatar } from '../../components/shared/Avatar';
import { Card } from '../../components/shared/Card';
import { Divider } from '../../components/shared/Divider';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Icon, type IconName } from '../../components/shared/Icon';
import { ListRow } from '../../components/shared/ListRow';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { Tag } from '../../components/shared/Tag';
import { APP_VERSION } from '../../config';
import { useAccount, useProfile, useUsage } from '../../hooks/useAccount';
import { describePlan } from '../../i18n/plan';
import type { ColorRole } from '../../theme';
import { useSettingsActions } from './hooks/useSettingsActions';
import { DISC_SIZE, styles, TEXT_INSET } from './Settings.styles';

interface Action {
  title: string;
  icon: IconName;
  fill: ColorRole;
  onPress: () => void;
}

function ActionCard({ actions, disabled }: { actions: Action[]; disabled?: boolean }): ReactNode {
  return (
    <Card isFlush>
      {actions.map(({ icon, fill, ...row }, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider inset={TEXT_INSET} />}
          <ListRow
            {...row}
            disabled={disabled}
            titleColor={fill === 'redFill' ? 'error' : 'text'}
            leading={<Avatar size={DISC_SIZE} icon={icon} fill={fill} />}
            trailing={fill !== 'redFill' && <Icon name="chevron-right" color="secondary" />}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const name = useProfile().data?.displayName;
  const account = useAccount();
  const usage = useUsage();
  const { signOut, deleteChats, deleteAccount, isBusy, error } = useSettingsActions();

  const pages: Action[] = [
    {
      title: t('settings.subscription'),
      icon: 'star',
      fill: 'accentFill',
      onPress: () => navigate('Paywall'),
    },
    { title: t('settings.answers'), icon: 'user', fill: 'blueFill', onPress: () => navigate('EditProfile') },
    { title: t('settings.privacy'), icon: 'shield', fill: 'greenFill', onPress: () => navigate('Privacy') },
    { title: t('settings.signOut'), icon: 'log-out', fill: 'amberFill', onPress: signOut },
  ];
  const deletions: Action[] = [
    { title: t('settings.deleteChats'), icon: 'trash-2', fill: 'redFill', onPress: deleteChats },
    { title: t('settings.deleteAccount'), icon: 'user-x', fill: 'redFill', onPress: deleteAccount },
  ];

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        <Card style={styles.identity}>
          <Avatar size={80} name={name} fill="accentFill" />
          <AppText variant="display" isCentred style={styles.name}>
            {name}
          </AppText>
          <AppText color="secondary" isCentred style={styles.account}>
            {account?.provider === 'apple' ? t('settings.appleAccount') : account?.email}
          </AppText>
          {usage && (
            <Tag tone={usage.tier === 'premium' ? 'accent' : 'neutral'} label={describePlan(usage)} />
          )}
        </Card>
        <ActionCard actions={pages} />
        <FailureNotice error={error} />
        <ActionCard actions={deletions} disabled={isBusy} />
        <AppText variant="caption" color="secondary" isCentred>
          {t('settings.version', { version: APP_VERSION })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
