import type { Fix, Point } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { ReplyText } from '../replies/ReplyText';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Icon } from '../shared/Icon';
import { Column, Row } from '../shared/Layout';
import { Skeleton } from '../shared/Skeleton';
import { Evidence } from './Evidence';

const BULLETS = {
  didWell: { name: 'check-circle', color: 'success' },
  toFix: { name: 'tool', color: 'warning' },
} as const;

interface Props {
  section: keyof typeof BULLETS;
  points: (Point & Partial<Fix>)[];
  /** More points may still arrive. */
  isOpen: boolean;
}

export function PointsCard({ section, points, isOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nothing = isOpen ? (
    <Skeleton />
  ) : (
    <AppText color="secondary">{t(`analysis.${section}.none`)}</AppText>
  );
  return (
    <Card title={t(`analysis.${section}.title`)}>
      {points.length === 0 && nothing}
      {points.map(({ text, turn, rewrite }, index) => (
        <Column key={index} gap="s">
          {index > 0 && <Divider />}
          <Row style={styles.point}>
            <View style={styles.bullet}>
              <Icon size={16} {...BULLETS[section]} />
            </View>
            <AppText>{text}</AppText>
          </Row>
          {rewrite && <Caption text={t('analysis.before')} />}
          <Evidence turn={turn} />
          {rewrite && (
            <>
              <Caption text={t('analysis.after')} />
              <View style={styles.rewrite}>
                <ReplyText text={rewrite} variant="body" />
              </View>
            </>
          )}
        </Column>
      ))}
    </Card>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="tag" color="secondary" style={{ textAlign: 'right' }}>
      {text}
    </AppText>
  );
}

const useStyles = themedStyles((colors) => ({
  point: { alignItems: 'flex-start' },
  bullet: { paddingTop: 3 },
  rewrite: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.l,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderTopRightRadius: radius.tail,
    borderWidth: 1.5,
    borderColor: colors.success,
  },
}));
