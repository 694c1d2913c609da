import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RepliesView } from '../../types/results';
import { Notice } from '../shared/Notice';

const LOOKS = {
  caution: { tone: 'warning', icon: 'alert-triangle' },
  respect_no: { tone: 'accent', icon: 'heart' },
  refuse: { tone: 'error', icon: 'shield' },
} as const;

/** What the user should know before replying. Nothing in the usual case. */
export function StanceNotice({ replies, children }: PropsWithChildren<{ replies: RepliesView }>): ReactNode {
  const { t } = useTranslation();
  const { stance, note } = replies;
  if (!stance || stance === 'engage') return null;
  return (
    <Notice {...LOOKS[stance]} title={t(`replies.stances.${stance}`)} text={note}>
      {children}
    </Notice>
  );
}
