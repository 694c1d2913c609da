import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasteField } from '../../components/conversation/PasteField';
import { ReplyToolbar } from '../../components/replies/ReplyToolbar';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { Entrance } from '../../components/shared/Entrance';
import { Column } from '../../components/shared/Layout';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useFeedback } from '../../contexts/feedback/FeedbackProvider';
import { useConversationDraft } from '../../hooks/useConversationDraft';
import { useScreenshotImport } from '../../hooks/useScreenshotImport';

export function PasteStage(): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { draft, setDraft, openText, openScreenshots } = useConversationDraft();
  const screenshots = useScreenshotImport((chat) => void openScreenshots(chat));
  const write = (text: string): void => setDraft({ ...draft, text, rejection: null });

  /** A chat is often copied in pieces, so a further paste goes below what is there. */
  async function paste(text: string): Promise<void> {
    const held = draft.text.trim();
    if (text.includes(held)) return openText(text);
    if (draft.rejection !== 'group_chat') return write(`${held}\n${text}`);
    // No addition would make a group chat readable.
    if (await confirm(t('analyse.confirmReplace', { returnObjects: true }))) openText(text);
  }

  return (
    <ScrollBody>
      <Entrance>
        <Column gap="m">
          <ReplyToolbar />
          <PasteField
            label={t('analyse.label')}
            placeholder={t('analyse.placeholder')}
            lines={6}
            error={draft.rejection ? t(`analyse.rejections.${draft.rejection}`) : undefined}
            value={draft.text}
            onChange={write}
            onPaste={paste}
            screenshots={screenshots}
            screenshotsLabel={t('analyse.screenshots')}
          />
          <Button label={t('analyse.preview')} onPress={() => openText(draft.text)} />
        </Column>
      </Entrance>
      <EmptyState icon="activity" title={t('analyse.hintTitle')} text={t('analyse.hintText')} />
    </ScrollBody>
  );
}
