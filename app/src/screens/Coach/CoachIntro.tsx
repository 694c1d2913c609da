import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../../components/chat/Portrait';
import { Bubble } from '../../components/conversation/Bubble';
import { AppText } from '../../components/shared/AppText';
import { Icon } from '../../components/shared/Icon';
import { Touchable } from '../../components/shared/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { elevation, radius, spacing, themedStyles } from '../../theme';

export function CoachIntro({ name, onAsk }: { name: string; onAsk: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <>
      <Portrait name={name} />
      <Bubble speaker="them" text={t('coach.greeting', { name })} />
      <Touchable onPress={() => navigate('Home', { screen: 'Generate' })} style={styles.starter}>
        <AppText variant="strong" color="accent">
          {t('coach.toGenerate')}
        </AppText>
        <Icon name="arrow-right" size={16} color="accent" />
      </Touchable>
      {t('coach.starters', { returnObjects: true }).map((starter) => (
        <Touchable key={starter} disabled={!isOnline} onPress={() => onAsk(starter)} style={styles.starter}>
          <AppText variant="strong">{starter}</AppText>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  starter: {
    ...elevation.low,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    maxWidth: '100%',
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radius.inset,
    backgroundColor: colors.surface,
  },
}));
