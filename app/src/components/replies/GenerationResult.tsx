import { STYLES } from '@reply-coach/core';
import type { ReactNode } from 'react';
import type { RepliesView } from '../../types/results';
import { Bubble } from '../conversation/Bubble';
import { Column, Row } from '../shared/Layout';
import { SampleLabel } from '../shared/SampleLabel';
import { ReplyCards } from './ReplyCards';
import { StanceNotice } from './StanceNotice';

interface Props {
  input: string;
  replies: RepliesView;
  /** Shortens the match's message, where it also stands in full. */
  inputLines?: number;
  /** Goes opposite the message. */
  action?: ReactNode;
}

export function GenerationResult({ input, replies, inputLines, action }: Props): ReactNode {
  return (
    <Column gap="m">
      <Row>
        <Column fills>
          <Bubble isPlaced speaker="them" text={input} lines={inputLines} />
        </Column>
        {action}
      </Row>
      {replies.sample && <SampleLabel />}
      <StanceNotice replies={replies} />
      <ReplyCards replies={replies} expected={STYLES.length} />
    </Column>
  );
}
