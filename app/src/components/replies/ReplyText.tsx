import { splitAtBlanks } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useColors } from '../../theme';
import { AppText } from '../shared/AppText';

/** A reply as it would be sent, with any blanks highlighted. */
export function ReplyText({
  text,
  variant = 'message',
}: {
  text: string;
  variant?: 'message' | 'body';
}): ReactNode {
  const backgroundColor = useColors().accentTint;
  return (
    <AppText variant={variant} selectable testID="reply-text">
      {splitAtBlanks(text).map((piece, index) =>
        piece.isBlank ? (
          <AppText key={index} variant={variant} color="accent" style={{ backgroundColor, borderRadius: 4 }}>
            {piece.text}
          </AppText>
        ) : (
          piece.text
        ),
      )}
    </AppText>
  );
}
