import { STYLES } from '@reply-coach/core';
import type { ReactNode } from 'react';
import type { RepliesView } from '../../types/results';
import { Bubble } from '../conversation/Bubble';
import { Column } from '../shared/Layout';
import { SampleLabel } from '../shared/SampleLabel';
import { ReplyCards } from './ReplyCards';
import { StanceNotice } from './StanceNotice';

interface Props {
  input: string;
  replies: RepliesView;
  /** Shortens the match's message, where it also stands in full. */
  inputLines?: number;
}

export function GenerationResult({ input, replies, inputLines }: Props): ReactNode {
  return (
    <Column gap="m">
      <Bubble speaker="them" text={input} lines={inputLines} />
      {replies.sample && <SampleLabel />}
      <StanceNotice replies={replies} />
      <ReplyCards replies={replies} expected={STYLES.length} />
    </Column>
  );
}
