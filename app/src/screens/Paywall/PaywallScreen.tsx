import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { LIMITS, type Usage } from '@reply-coach/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Avatar } from '../../components/shared/Avatar';
import { Card } from '../../components/shared/Card';
import { Entrance } from '../../components/shared/Entrance';
import { Icon } from '../../components/shared/Icon';
import { IconButton } from '../../components/shared/IconButton';
import { Row } from '../../components/shared/Layout';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useUsage } from '../../hooks/useAccount';
import { t } from '../../i18n';
import { formatTimeLeft } from '../../i18n/dates';
import { describePlan } from '../../i18n/plan';
import { useColors } from '../../theme';
import type { RootStackParamList } from '../../types/navigation';
import { CurrentPlan } from './CurrentPlan';
import { useCheckout } from './hooks/useCheckout';
import { useStyles } from './Paywall.styles';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';

const BENEFITS = ['messages', 'practice', 'photos', 'optimizer'] as const;
/** Below this height the badge would push the last plan out of sight. */
const ROOMY_HEIGHT = 700;

function headline(usage: Usage | undefined, reason: 'limit' | 'locked' | undefined): [string, string] {
  if (usage?.tier === 'premium') return [t('paywall.activeTitle'), describePlan(usage)];
  if (usage && reason === 'limit') {
    const text = t('paywall.limitText', {
      count: LIMITS.freeMessagesPerDay,
      wait: formatTimeLeft(usage.resetsAt),
    });
    return [t('paywall.limitTitle'), text];
  }
  return [t('paywall.title'), reason === 'locked' ? t('paywall.lockedText') : t('paywall.text')];
}

export default function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const usage = useUsage();
  const checkout = useCheckout();
  const isPremium = usage?.tier === 'premium';
  const [title, text] = headline(usage, route.params?.reason);

  const header = (
    <>
      <LinearGradient colors={[colors.accentTint, colors.page]} style={styles.backdrop} />
      <View style={styles.closeBar}>
        <IconButton icon="x" size={24} label={t('common.close')} onPress={navigation.goBack} />
      </View>
    </>
  );
  const { chosen, purchase } = checkout;
  return (
    <Screen header={header}>
      <ScrollBody dock={!isPremium && chosen && <PurchaseButton plan={chosen} purchase={purchase} />}>
        <Entrance style={styles.hero}>
          {isRoomy && <Avatar size={56} icon="star" fill="accentFill" />}
          <AppText variant="display" level={1} isCentred>
            {title}
          </AppText>
          <AppText isCentred>{text}</AppText>
        </Entrance>
        <Card>
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap="m">
              <Icon name="check" size={18} color="accent" />
              <AppText>{t(`paywall.benefits.${benefit}`, { photos: LIMITS.photosPerMonth })}</AppText>
            </Row>
          ))}
        </Card>
        {isPremium ? <CurrentPlan /> : <PlanPicker checkout={checkout} />}
      </ScrollBody>
    </Screen>
  );
}
