import { cleanText, countCharacters, findBlanks, LIMITS } from '@reply-coach/core';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '../../hooks/useClipboard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReplyChoice } from '../../hooks/useReplyChoice';
import { useReplyEdit } from '../../hooks/useReplyEdit';
import { spacing, themedStyles, typography } from '../../theme';
import type { ReplyView } from '../../types/results';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { FailureNotice } from '../shared/FailureNotice';
import { FormField } from '../shared/FormField';
import { IconButton } from '../shared/IconButton';
import { Column, Row } from '../shared/Layout';
import { BlanksSheet } from './BlanksSheet';
import { ReplyRating } from './ReplyRating';
import { ReplyText } from './ReplyText';

interface Props {
  option: ReplyView;
  /** Undefined while the set is still arriving, when only Copy works. */
  entryId: string | undefined;
  pickedMatchId: string | undefined;
  index: number;
  /** False where holding a boundary or closing kindly matters more than getting an answer. */
  isRated: boolean;
  isChosen: boolean;
}

type Action = 'copy' | 'use';

export const ReplyCard = memo(function ReplyCard(props: Props): ReactNode {
  const { option, entryId, pickedMatchId, index, isRated, isChosen } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  const isOnline = useIsOnline();
  const choice = useReplyChoice();
  const [edit, setEdit] = useReplyEdit(entryId, index);
  const [isEditing, setEditing] = useState(false);
  const [awaitingBlanks, setAwaitingBlanks] = useState<Action | null>(null);

  const text = cleanText(edit ?? '') || option.text;
  const rank = entryId ? index + 1 : null;
  const isTop = isRated && rank === 1;
  const isSaved = isChosen && text === option.text;

  function keep(filled: string): void {
    setAwaitingBlanks(null);
    if (entryId && filled !== text) setEdit(filled);
  }
  async function perform(action: Action, reply: string): Promise<void> {
    keep(reply);
    const fits = countCharacters(reply) <= LIMITS.reply;
    // The field says by how much a reply is too long to save.
    setEditing(action === 'use' && !fits);
    const wasCopied = await copy(reply);
    if (action === 'use' && entryId && fits) {
      choice.mutate(
        { id: entryId, chosenIndex: index, text: reply, matchId: pickedMatchId, wasCopied },
        { onSuccess: () => setEdit(undefined) },
      );
    }
  }
  function begin(action: Action): void {
    if (findBlanks(text).length > 0) setAwaitingBlanks(action);
    else void perform(action, text);
  }

  return (
    <Card testID="reply-card" style={[styles.card, isTop && styles.top]}>
      {isRated && <ReplyRating option={option} rank={rank} />}
      {isEditing ? (
        <FormField
          isInset
          autoFocus
          lines={3}
          label={t('replies.yourVersion')}
          limit={LIMITS.reply}
          value={edit ?? option.text}
          onChange={setEdit}
        />
      ) : (
        <Column gap="xs">
          <ReplyText text={text} />
          {option.why !== '' && (
            <AppText variant="caption" color="secondary" style={styles.why}>
              {option.why}
            </AppText>
          )}
        </Column>
      )}
      <Divider />
      <Row wraps gap="xxs" style={styles.actions}>
        <Button isSmall kind="plain" icon="copy" label={t('common.copy')} onPress={() => begin('copy')} />
        <IconButton
          size={18}
          color="accent"
          icon={isEditing ? 'check' : 'edit-2'}
          label={isEditing ? t('common.done') : t('replies.edit')}
          disabled={!entryId}
          onPress={() => setEditing(!isEditing)}
        />
        <Row fills style={styles.use}>
          <Button
            isSmall
            kind={isTop && !isSaved ? 'primary' : 'tinted'}
            icon={isSaved ? 'check' : undefined}
            label={isSaved ? t('replies.saved') : t('replies.use')}
            isBusy={choice.isPending}
            disabled={!entryId || !isOnline}
            onPress={() => begin('use')}
          />
        </Row>
      </Row>
      <FailureNotice error={choice.error} />
      {awaitingBlanks && (
        <BlanksSheet
          reply={text}
          action={awaitingBlanks === 'use' ? t('replies.use') : t('common.copy')}
          onDone={(filled) => perform(awaitingBlanks, filled)}
          onClose={keep}
        />
      )}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { gap: 10, padding: 14, paddingBottom: 10, borderWidth: 2, borderColor: 'transparent' },
  top: { borderColor: colors.accentFill },
  // Keeps its line while it is on its way, so that Copy does not move.
  why: { minHeight: typography.caption.lineHeight },
  actions: { marginLeft: -spacing.s },
  use: { flexBasis: 'auto', flexShrink: 0, justifyContent: 'flex-end' },
}));
