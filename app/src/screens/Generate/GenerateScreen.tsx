import { cleanText, LIMITS } from '@reply-coach/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { PasteField } from '../../components/conversation/PasteField';
import { TabHeader } from '../../components/navigation/TabHeader';
import { GenerationResult } from '../../components/replies/GenerationResult';
import { ReplyToolbar } from '../../components/replies/ReplyToolbar';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { Entrance } from '../../components/shared/Entrance';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Column } from '../../components/shared/Layout';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { useGenerate } from './hooks/useGenerate';
import { WholeChatOffer } from './WholeChatOffer';

export default function GenerateScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const generate = useGenerate();
  const { input, setInput, shown, isPending, error } = generate;
  const scroll = useRef<ScrollView>(null);
  const formHeight = useRef(0);

  useEffect(() => {
    if (!isPending) return;
    Keyboard.dismiss();
    scroll.current?.scrollTo({ y: formHeight.current + spacing.m });
  }, [isPending]);

  function startAnother(): void {
    // Anything typed since the last send is a draft, and stays.
    if (cleanText(input) === shown?.input) setInput('');
    scroll.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen header={<TabHeader title={t('tabs.Generate')} />}>
      <ScrollBody ref={scroll}>
        <Entrance>
          <Column gap="m" onLayout={({ nativeEvent }) => (formHeight.current = nativeEvent.layout.height)}>
            <ReplyToolbar />
            <PasteField
              label={t('generate.label')}
              placeholder={t('generate.placeholder')}
              lines={3}
              limit={LIMITS.matchMessage}
              error={generate.inputError}
              value={input}
              onChange={setInput}
              onPaste={setInput}
              screenshots={generate.screenshots}
              screenshotsLabel={t('generate.screenshot')}
            />
            <WholeChatOffer text={input} />
            <Button
              label={t('generate.send')}
              onPress={generate.getReplies}
              isBusy={isPending}
              disabled={!isOnline}
            />
          </Column>
        </Entrance>
        <FailureNotice error={error} onRetry={generate.retry} />
        {shown && (
          <GenerationResult
            {...shown}
            inputLines={2}
            action={
              <Button
                isSmall
                kind="tinted"
                icon="plus"
                label={t('generate.another')}
                onPress={startAnother}
              />
            }
          />
        )}
        {shown && !isPending && shown.replies.options.length > 0 && (
          <Button
            kind="tinted"
            icon="refresh-cw"
            label={t('generate.regenerate')}
            onPress={generate.regenerate}
            disabled={!isOnline}
          />
        )}
        {!shown && !error && (
          <EmptyState icon="message-circle" title={t('generate.hintTitle')} text={t('generate.hintText')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
