import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, ScrollView, StyleSheet } from 'react-native';
import type { PagedList } from '../../hooks/usePagedList';
import { spacing } from '../../theme';
import { Bubble } from '../conversation/Bubble';
import { FailureNotice } from '../shared/FailureNotice';
import { Column } from '../shared/Layout';
import { Skeleton } from '../shared/Skeleton';
import { Unloaded } from '../shared/Unloaded';
import { TypingBubble } from './TypingBubble';

interface Props<Message> {
  list: PagedList<Message>;
  renderItem: ListRenderItem<Message>;
  /** The user's message that is on its way. */
  pending: string | undefined;
  /** Who is writing an answer now. */
  typist: string | undefined;
  /** Stands in for a chat with no messages. */
  intro: ReactNode;
  /** Comes before the first message. */
  opening?: ReactElement;
  /** Follows the newest message. */
  closing?: ReactElement;
}

/** A chat with its newest message at the foot. Older pages load as the user scrolls up. */
export function ChatList<Message extends { id: string }>(props: Props<Message>): ReactNode {
  const { list, renderItem, pending, typist, intro, opening, closing } = props;
  const { t } = useTranslation();
  const scroll = useRef<FlatList<Message>>(null);
  const isClosed = closing !== undefined;

  useEffect(() => {
    if (typist || isClosed) scroll.current?.scrollToOffset({ offset: 0 });
  }, [typist, isClosed]);

  if (!list.items && !typist) return <Unloaded error={list.error} onRetry={list.refresh} />;
  if (!list.items?.length && !typist && !closing) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.intro}>
        {intro}
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={scroll}
      inverted
      role="log"
      aria-label={t('chat.messages')}
      tabIndex={0}
      data={list.items}
      renderItem={renderItem}
      onEndReached={list.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      ListHeaderComponent={
        typist || closing ? (
          <Column gap="m">
            {pending && <Bubble speaker="me" text={pending} />}
            {typist && <TypingBubble name={typist} />}
            {closing}
          </Column>
        ) : null
      }
      ListFooterComponent={
        <Column gap="m">
          {list.isLoadingMore ? <Skeleton /> : <FailureNotice error={list.error} onRetry={list.refresh} />}
          {!list.hasMore && opening}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.m, padding: spacing.l },
  messages: { gap: spacing.m, paddingHorizontal: spacing.l, paddingVertical: spacing.s },
});
