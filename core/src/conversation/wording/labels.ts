import { containing, exactly } from './patterns.ts';

/** What a label can say about its speaker. `you` is the user in an app's own words, but the match beside `me`. */
export const PRONOUNS = {
  me: 'me|myself|self|yo|moi|je|ich|eu|io|ik|jag|jeg|mig|ja|já|minä|я|εγώ|אני|أنا|انا|من|मैं|我|私|僕|俺|自分|나|저|ฉัน|ผม|tôi|mình|aku|saya|ako',
  you: 'you|u|tú|tu|vous|toi|du|você|jij|вы|ты|你|あなた',
  her: 'her|she|girl|the girl|this girl|sie|zij|она|вона|她|彼女|그녀|هي|היא',
  him: 'him|he|boy|the guy|this guy|él|er|hij|он|він|他|彼|그|هو|הוא',
  them: 'them|they|match|my match|the match|crush|my crush|other|other person|对方|對方|相手|상대|상대방',
};

/** Labels that could be names or initials, and mean me and them only together. */
export const PRONOUN_PAIRS = [
  ['m', 'h'],
  ['m', 't'],
  ['ben', 'o'],
  ['ben', 'sen'],
];

/** Pronouns that are also names: no evidence of a side, but no reason for masking beside `me`. */
export const PRONOUN_OR_NAME = exactly('el|ella|elle|ele|ela|lui|lei|il|on|ona|hon|han|dia');

const APPS =
  'hinge|tinder|bumble|grindr|okcupid|feeld|badoo|whatsapp|instagram|insta|snapchat|telegram|signal|imessage|messenger|discord';
export const APP = exactly(APPS);

/** Heads of a note that is addressed to the coach, wherever it stands. */
export const COACH_NOTE = exactly(
  '(?:some |for |quick |more )?(?:context|background|backstory)|(?:note (?:to|for) .*)?coach|tl;?dr',
  'contexte|contexto|kontext|contesto|hintergrund|контекст|背景',
  `${APPS}|(?:.* )?(?:chat|convo|conversation|conversación|conversa|transcript)(?: .*)?`,
);

/** Heads that are a note only when set apart from the chat. */
export const ASIDE = exactly(
  '(?:my |side )?notes?|edit|update|(?:my )?(?:question|goal)|help|advice|situation|summary|title|subject',
  'app|platform|status|nota|notiz|pregunta|pergunta|frage|вопрос',
);

/** Words that open an ordinary line of a message, before a colon or alone, and so are no one's name. */
export const NOT_A_NAME = exactly(
  'p\\.? ?p?s|n\\.?b|fyi|btw|re|also(?: me)?|and|but|or|so|then|plus|anyway|honestly|seriously|actually|basically',
  '(?:.* )?(?:question|answer|twist|fact|take|news|alert|opinion|warning|story|idea|tip|thing|message|list|rule)s?',
  '(?:option|step|plan|round|day|part|rule|reason|exhibit|section|number)s?(?: \\w+)?',
  'spoiler|confession|disclaimer|reminder|correction|translation|example|verdict|result|score|rating|review|bonus',
  'pros?|cons?|backup|problem|solution|conclusion|source|proof|hint|deal|important|mood|vibe|pov|bio|prompt|reactions',
  'when|where|what|who|why|how|time|date|place|location|address|venue|doors|table|price|cost|budget|total|dress code',
  'menu|food|drinks?|breakfast|brunch|lunch|dinner|starter|mains?|dessert|snacks|music|movie|film|song|book|bring',
  'link|https?|phone|e-?mail|name|age|job|height|first|second|third|last|next|finally|later|now',
  'tomorrow|tonight|morning|afternoon|evening|night|weekend|hora|lugar|dirección|ort|zeit|adresse|heure|lieu|地址|时间|地点',
  'hi+|he+y+|hello|hiya|hola|hallo|salut|bye|ok(?:ay)?|kk+|y(?:es+|eah?|ep|up|ay)|no+(?:pe)?|nah|sure|maybe|same|true|sorry|thanks',
  'lo+l|lmf?ao+|a?(?:ha|he|ja){2,}h?|omg|wtf|wo+w|o+h|a+h|aw+|ugh|hm+|wait|stop|nice|cool|good|great|perfect|fine|fair',
  'really|just|please|never|always|exactly|absolutely|obviously|definitely|done|wyd|hbu|wbu|idk|brb|image|photo|gif',
);

/** The end of a line that announces a list or a retelling, or a message that is a list's first item. */
export const LIST_OPENING = containing(
  '\\b(?:need|bring|buy|list|order|menu|ingredients|options|picks|(?:rank|rat)ings?|top \\w+|the following)$',
  '\\b(?:s?he|they) (?:goes|go|said|says|was like|were like)$',
  '^[^:]{1,40}: [^\\s:]{1,20}: ',
);

export const QUANTITY = containing(
  '^(?:\\d|x\\d|(?:two|three|four|five|six|seven|eight|nine|ten|twelve|half)\\b)',
  '^(?:an?|one) (?:dozen|few|couple|cup|pint|bottle|bag|box|pack|can|tin|jar|loaf|bunch|kilo|pound|litre|liter)\\b',
);

/** A pronoun inside the user's own telling: "Me again", "Then her", "My reply", "Him, next day". */
export const NARRATED_PRONOUN =
  /^(?:(?:and|then|and then) (me|her|him|them)|(me|her|him|them)(?: again|,? (?:the )?next \w+|,? (?:\w+ ){0,3}later)|(my|her|his|their) (?:last )?(?:reply|response|answer|message|text))$/i;

/** The words after a name that turn it into a label. */
export const SAYS =
  / (?:said|says|sent|wrote|replied|replies|responded|asked|answered|texted|in reply to .+)$/i;

/** What Messenger and Instagram print above the user's own messages. */
export const YOU_SENT = exactly(
  'you sent|enviaste|has enviado|você enviou|vous avez envoyé|du hast(?: folgendes)? gesendet:?|hai inviato',
  'je hebt(?: het volgende)? (?:verzonden|gestuurd)|du skickade|вы отправили',
);

/** The line above a quoted reply; its group is who replies. */
export const REPLIED =
  /^(.{1,40}?) (?:replied to|(?:te )?respondió|respondiste|respondeu|(?:vous )?(?:a|avez) répondu|(?:hat|hast) .{1,40} geantwortet|(?:ti )?hai? risposto)(?: .{1,40})?$/i;

export const QUOTE_HEAD =
  /^(?:original message|mensaje original|mensagem original|message d'origine|ursprüngliche nachricht|originalnachricht|messaggio originale) ?:/;
