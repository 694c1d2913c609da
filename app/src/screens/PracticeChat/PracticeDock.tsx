import { useNavigation } from '@react-navigation/native';
import type { PracticeChat } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/chat/Composer';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Column, Row } from '../../components/shared/Layout';
import { useCapabilities, useUsage } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatUtcDate } from '../../i18n/dates';
import type { PracticeActions } from './hooks/usePracticeChat';

/** What the user can do in a running chat. */
export function PracticeDock(props: PracticeActions & { chat: PracticeChat }): ReactNode {
  const { chat, messages, outbox, tip, photo, end, isBusy } = props;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const usage = useUsage();
  const hasPhotos = useCapabilities().data?.practicePhotos;
  const disabled = !useIsOnline() || isBusy;

  const isPremium = usage?.tier === 'premium';
  const isOutOfPhotos = isPremium && usage.photosLeft === 0;
  // One tip to a message: a second would cost a credit and say the same.
  const canTip = messages.items?.find(({ role }) => role === 'user' || role === 'tip')?.role === 'user';
  const failed = [tip, photo, end].find(({ error }) => error);

  return (
    <>
      {failed && !isBusy && !outbox.error && <FailureNotice error={failed.error} onRetry={failed.retry} />}
      <Row>
        <Button
          isSmall
          kind="tinted"
          icon="zap"
          label={t('practice.tip')}
          onPress={() => tip.send(chat.id)}
          isBusy={tip.pending !== undefined}
          disabled={disabled || !canTip}
        />
        {hasPhotos && (
          <Column style={{ flexShrink: 1 }}>
            <Button
              isSmall
              kind="tinted"
              icon={isPremium ? 'camera' : 'lock'}
              label={isPremium ? t('practice.photoLeft', { count: usage.photosLeft }) : t('practice.photo')}
              onPress={() => (isPremium ? photo.send(chat.id) : navigate('Paywall', { reason: 'locked' }))}
              isBusy={photo.pending !== undefined}
              disabled={disabled || isOutOfPhotos}
            />
          </Column>
        )}
      </Row>
      {hasPhotos && isOutOfPhotos && (
        <AppText variant="caption" color="secondary">
          {t('practice.photosUsedUp', { date: formatUtcDate(usage.photosResetAt) })}
        </AppText>
      )}
      <Composer
        outbox={outbox}
        placeholder={t('practice.placeholder', { name: chat.persona.name })}
        isHeld={isBusy}
      />
    </>
  );
}
