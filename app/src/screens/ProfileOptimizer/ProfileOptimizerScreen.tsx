import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@reply-coach/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { TabHeader } from '../../components/navigation/TabHeader';
import { LockedResult } from '../../components/review/LockedResult';
import { PhotoGrid } from '../../components/review/PhotoGrid';
import { PromptFields } from '../../components/review/PromptFields';
import { ReviewProgress } from '../../components/review/ReviewProgress';
import { ReviewRow } from '../../components/review/ReviewRow';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { FieldError } from '../../components/shared/FieldError';
import { FormField } from '../../components/shared/FormField';
import { Row } from '../../components/shared/Layout';
import { Notice } from '../../components/shared/Notice';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReviews } from '../../hooks/useReviews';
import { useOptimizer } from './hooks/useOptimizer';

export default function ProfileOptimizerScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const latest = useReviews().items?.[0];
  const { field, errors, photos, isLocked, isPending, problem, error, rate } = useOptimizer();
  const scroll = useRef<ScrollView>(null);

  useEffect(() => {
    if (!isPending) return;
    Keyboard.dismiss();
    scroll.current?.scrollToEnd();
  }, [isPending]);

  return (
    <Screen header={<TabHeader title={t('tabs.Profile')} />}>
      <ScrollBody ref={scroll}>
        <Row spreads>
          <AppText variant="heading" level={2}>
            {t('optimizer.title')}
          </AppText>
          <Button
            isSmall
            kind="plain"
            icon="clock"
            label={t('review.past')}
            onPress={() => navigate('Reviews')}
          />
        </Row>
        {isLocked && (
          <Notice
            tone="accent"
            icon="lock"
            title={t('optimizer.premiumTitle')}
            text={t('optimizer.premiumText')}
          />
        )}
        {latest && (
          <Card isFlush>
            <ReviewRow review={latest} />
          </Card>
        )}
        <FormField
          label={t('review.bio')}
          placeholder={t('optimizer.bioHint')}
          lines={4}
          limit={LIMITS.bio}
          {...field('bio')}
        />
        <PromptFields {...field('prompts')} errors={errors} />
        <PhotoGrid {...photos} />
        <FieldError error={problem} />
        <FailureNotice error={error} onRetry={rate} />
        {isPending ? (
          <ReviewProgress />
        ) : (
          <Button
            label={t('optimizer.send')}
            icon={isLocked ? 'lock' : undefined}
            onPress={rate}
            disabled={!isOnline || photos.isAdding}
          />
        )}
        {isLocked && <LockedResult onUnlock={rate} />}
      </ScrollBody>
    </Screen>
  );
}
