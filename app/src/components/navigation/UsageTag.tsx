import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsage } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { Tag } from '../shared/Tag';
import { Touchable } from '../shared/Touchable';

export function UsageTag(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usage = useUsage();
  if (!usage) return null;

  const count = usage.messagesLeft;
  if (count === null) return <Tag tone="accent" label={t('usage.premium')} />;
  return (
    <Touchable
      aria-label={t('usage.leftInFull', { count })}
      onPress={() => navigation.navigate('Paywall')}
      style={{ marginLeft: spacing.xs }}
    >
      <Tag tone={count === 0 ? 'warning' : 'accent'} label={t('usage.left', { count })} />
    </Touchable>
  );
}
