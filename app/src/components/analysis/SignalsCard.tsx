import type { Point, Signals, Speaker } from '@reply-coach/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { t } from '../../i18n';
import { formatMinutes } from '../../i18n/dates';
import { radius, useColors } from '../../theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Icon, type IconName } from '../shared/Icon';
import { Column, Row } from '../shared/Layout';
import { BalanceBar } from './BalanceBar';
import { EffortChart } from './EffortChart';
import { Evidence } from './Evidence';
import { SIDE_COLORS } from './sideColors';

const COUNTS = ['messages', 'words', 'questions'] as const;

/** The counts that read better as sentences. */
function remarksOn({ me, them, unanswered }: Signals): { icon: IconName; text: string }[] {
  const remarks: ReturnType<typeof remarksOn> = [];
  if (them.effort) {
    const [early, recent] = [Math.round(them.effort.early), Math.round(them.effort.recent)];
    const text =
      early === recent
        ? t('signals.effortSteady', { count: recent })
        : t('signals.effort', { early, count: recent });
    remarks.push({ icon: 'bar-chart-2', text });
  }
  if (them.medianReplyMinutes !== null) {
    remarks.push({
      icon: 'clock',
      text: t('signals.theirGap', { gap: formatMinutes(them.medianReplyMinutes) }),
    });
  }
  if (me.medianReplyMinutes !== null) {
    remarks.push({ icon: 'clock', text: t('signals.myGap', { gap: formatMinutes(me.medianReplyMinutes) }) });
  }
  if (unanswered > 0) remarks.push({ icon: 'send', text: t('signals.unanswered', { count: unanswered }) });
  return remarks;
}

function SideKey({ side }: { side: Speaker }): ReactNode {
  const backgroundColor = useColors()[SIDE_COLORS[side]];
  return (
    <Row>
      <View style={{ width: 10, height: 10, borderRadius: radius.pill, backgroundColor }} />
      <AppText variant="tag">{t(`conversation.sides.${side}`)}</AppText>
    </Row>
  );
}

export const SignalsCard = memo(function SignalsCard({
  signals,
  turningPoint,
}: {
  signals: Signals;
  turningPoint?: Point | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('signals.title')} testID="signals">
      <Row spreads>
        <SideKey side="them" />
        <SideKey side="me" />
      </Row>
      {COUNTS.map((count) => (
        <BalanceBar
          key={count}
          label={t(`signals.${count}`)}
          me={signals.me[count]}
          them={signals.them[count]}
        />
      ))}
      {signals.timeline.length > 1 && (
        <EffortChart timeline={signals.timeline} turningTurn={turningPoint?.turn} />
      )}
      {remarksOn(signals).map(({ icon, text }) => (
        <Row key={text}>
          <Icon name={icon} size={16} color="secondary" />
          <AppText>{text}</AppText>
        </Row>
      ))}
      {turningPoint && (
        <>
          <Divider />
          <Column gap="xxs">
            <Row>
              <Icon name="flag" size={16} color="accent" />
              <AppText variant="strong">{t('analysis.turningPoint')}</AppText>
            </Row>
            <AppText>{turningPoint.text}</AppText>
          </Column>
          <Evidence turn={turningPoint.turn} />
        </>
      )}
    </Card>
  );
});
