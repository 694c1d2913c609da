import { pronounOf } from '../conversation/labels.ts';
import { fold, splitLines } from '../conversation/lines.ts';
import { isScreenText } from '../conversation/screenText.ts';
import { REPLIED } from '../conversation/wording/labels.ts';
import { NOTICE, SCREEN_WORDING } from '../conversation/wording/notices.ts';
import { exactly } from '../conversation/wording/patterns.ts';

type Test = (text: string) => boolean;

function says(...wordings: RegExp[]): Test {
  return (text) => wordings.some((wording) => wording.test(fold(text)));
}

// Wording that pastes also carry comes from their reader; only what is never copied is listed here.
export const isInputHint = says(
  SCREEN_WORDING,
  exactly(
    '(?:rcs |signal |your )?message|say something(?: \\S+)?|mensaje|mensagem|messaggio|nachricht|bericht',
  ),
);
export const isSendButton = says(exactly('send|enviar|envoyer|senden|invia'));
export const isBottomKey = says(exactly('space|return|\\??123|espacio|espace|leerzeichen'));
export const isHeaderLabel = says(
  exactly(
    'back|chats?|messages|matches|profile|chat profile|details',
    'online|typing|active (?:now|today|yesterday|.* ago)|last seen .*|tap (?:here )?for .*',
  ),
);

/** Heads a quoted message inside a bubble, as the contact's name does. */
export const isQuotedSelf: Test = (text) => pronounOf(text) === 'you';
/** Stands above a quoted message that has a bubble of its own. A quoted story has no text to skip. */
export const isQuoteLabel: Test = (text) =>
  says(REPLIED, exactly('you replied|replied to .*'))(text) && !/story|note/i.test(text);

/** Deleted messages and missed calls, which get a bubble like any message, often with an icon first. */
export const isNotice: Test = (text) => [text, text.replace(/^\S{1,3} (?=\p{Lu})/u, '')].some(says(NOTICE));
/** Dates, receipts and banners. People write "Monday" and "Sent" too, so this never decides alone. */
export const readsLikeSmallPrint: Test = (text) => splitLines(text).some(isScreenText);
