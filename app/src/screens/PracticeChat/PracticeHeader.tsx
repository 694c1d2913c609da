import { useNavigation } from '@react-navigation/native';
import type { PracticeChat } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreLine } from '../../components/practice/ScoreLine';
import { AppText } from '../../components/shared/AppText';
import { Avatar } from '../../components/shared/Avatar';
import { Button } from '../../components/shared/Button';
import { IconButton } from '../../components/shared/IconButton';
import { Column, Row } from '../../components/shared/Layout';
import { useFeedback } from '../../contexts/feedback/FeedbackProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes, spacing, themedStyles } from '../../theme';
import { useDeleteChat } from './hooks/useDeleteChat';
import type { PracticeActions } from './hooks/usePracticeChat';

export function PracticeHeader({ chat, end, isBusy }: PracticeActions & { chat: PracticeChat }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { confirm } = useFeedback();
  const styles = useStyles();
  const disabled = !useIsOnline() || isBusy;
  const askToDelete = useDeleteChat(chat.id);
  const { name, age } = chat.persona;

  async function askToEnd(): Promise<void> {
    const question = t('practice.confirmEnd', { returnObjects: true });
    if (await confirm({ ...question, isHarmless: true })) end.send(chat.id);
  }

  return (
    <Column style={styles.header}>
      <Row style={styles.top}>
        <Row gap="xxs">
          <IconButton icon="chevron-left" size={26} label={t('common.back')} onPress={goBack} />
          <Avatar name={name} size={36} />
        </Row>
        <Column fills>
          <AppText variant="heading" level={1} numberOfLines={1}>
            {t('practice.nameAndAge', { name, age })}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {t('practice.aiMatch')}
          </AppText>
        </Column>
        {chat.status === 'active' && chat.lastDelta !== null ? (
          <Button
            isSmall
            kind="plain"
            label={t('practice.end')}
            onPress={askToEnd}
            isBusy={end.pending !== undefined}
            disabled={disabled}
          />
        ) : (
          <IconButton
            icon="trash-2"
            size={20}
            label={t('practice.delete')}
            onPress={askToDelete}
            disabled={disabled}
          />
        )}
      </Row>
      <Column style={styles.score}>
        <ScoreLine score={chat.score} lastDelta={chat.lastDelta} />
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  top: { minHeight: sizes.header, paddingLeft: spacing.xs, paddingRight: spacing.s },
  score: { paddingHorizontal: spacing.l, paddingBottom: spacing.s },
}));
