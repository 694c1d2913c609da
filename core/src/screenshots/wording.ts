/** What chat apps draw around a conversation, and so never reaches a paste. */
const anyOf = (...patterns: string[]): RegExp => new RegExp(`^(?:${patterns.join('|')})[.…]*$`, 'iu');

export const CLOCK = /\d[:.]\d\d/;

export const INPUT_HINT = anyOf(
  '(?:(?:type|send|write|start|enter) (?:a |your )?)?(?:i|text |rcs |signal )?message(?: \\S+){0,2}',
  'say something(?: \\S+)?',
  'send a chat',
  'aa',
  'mensaje|mensagem|messaggio|nachricht|bericht',
);
export const SEND_BUTTON = anyOf('send', 'enviar', 'envoyer', 'senden', 'invia');
export const BOTTOM_KEY = anyOf('space', 'return', '\\??123', 'espacio', 'espace', 'leerzeichen');

export const HEADER_LABEL = anyOf(
  'back|chats?|messages|matches|profile|chat profile|details',
  'online|typing|active (?:now|today|yesterday|.* ago)|last seen .*|tap (?:here )?for .*',
);

/** Heads a quoted message inside a bubble, as the contact's name does. */
export const QUOTED_SELF = anyOf('you', 'tú', 'vous', 'du', 'você', 'tu');
/** Stands above a quoted message that has a bubble of its own. */
export const QUOTE_LABEL = anyOf('(?:\\S+ ){0,3}replied(?: to (?!.*(?:story|note)).*)?');
