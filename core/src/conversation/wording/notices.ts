import { containing, exactly } from './patterns.ts';

const CALL = '(?:voice |video |audio |group |facetime )?(?:call|chat)';
/** The name that opens a notice. "Sorry missed a call" is a message. */
const SOMEONE =
  '(?!(?:i|we|just|sorry|sry|oops|whoops|oh|ugh|lol|omg|nearly|almost|accidentally|only|also|and|but|so|who)\\b)\\S+(?: \\S+)?';

/** What an app writes in place of a message, even under a speaker's name. */
export const NOTICE = exactly(
  `${SOMEONE} (?:${[
    '(?:unsent|deleted) a (?:message|chat|snap)',
    `(?:missed|started) an? ${CALL}(?: from \\S+(?: \\S+)?)?(?: that lasted .*)?`,
    'is a contact|turned o(?:n|ff) disappearing messages.*',
  ].join('|')})`,
  // Deleted
  'this message (?:was|has been) (?:deleted|unsent)|you deleted this message|message (?:deleted|unsent|unavailable)|null',
  'waiting for this message.*',
  'se eliminó este mensaje|eliminaste este mensaje|este mensaje fue eliminado',
  '(?:es[st]a )?mensagem (?:foi )?(?:apagada|eliminada)|(?:você )?(?:apagou|eliminou) es[st]a mensagem',
  'ce message a été supprimé|vous avez supprimé ce message',
  'diese nachricht wurde gelöscht|du hast diese nachricht gelöscht',
  'questo messaggio è stato eliminato|hai eliminato questo messaggio',
  'dit bericht is verwijderd|(?:je|u) he[be]f?t dit bericht verwijderd',
  '(?:det här |detta )?meddelandet? (?:har )?raderat?d?e?s|du raderade (?:det här|detta) meddelandet?',
  '(?:ta )?wiadomość została usunięta|usun[ią]\\S+ tę wiadomość|bu mesaj silindi|bu mesajı sildiniz',
  'pesan ini (?:telah )?dihapus|anda (?:telah )?menghapus pesan ini',
  '(?:данное |это )?сообщение (?:было )?удалено|вы удалили (?:данное|это) сообщение',
  'تم حذف هذه الرسالة|لقد حذفت هذه الرسالة|הודעה זו נמחקה|מחקת את ההודעה הזו|यह मैसेज (?:हटा|मिटा|डिलीट कर) दिया गया.{0,4}',
  '(?:此|这条)消息已被?删除|このメッセージは削除されました|メッセージを削除しました|삭제된 메시지입니다',
  // Calls
  `(?:missed ${CALL}|(?:voice|video|audio) (?:call|chat) ended|call ended)(?:[.,] (?:tap|click) to call back)?`,
  '(?:voice|video) call[.,] (?:no answer|answered on other device|\\d+ (?:sec|min|hr)s?)',
  '(?:video)?llamada (?:de voz |de video )?perdida|(?:chamada|ligação) de (?:voz|vídeo) (?:perdida|não atendida)',
  'appel (?:vocal |vidéo )?manqué|verpasster (?:sprach|video)?anruf|(?:video)?chiamata (?:vocale )?persa',
  'gemiste? (?:spraak|video)(?:oproep|gesprek)|пропущенный (?:аудио|видео)?звонок|cevapsız \\S+ arama',
  // Encryption, contacts and presence
  '(?:🔒 )?(?:messages|nachrichten|los mensajes|as mensagens|les messages|i messaggi|berichten|сообщения) ' +
    '(?:and|are|to|und|y|e|et|en|и) .*' +
    '(?:end-to-end|ende-zu-ende|extremo a extremo|ponta a ponta|bout en bout|сквозным).*',
  'your security code with .* changed.*|.* tap to (?:learn more|change)|you (?:un)?blocked this contact.*',
  'disappearing messages were turned o(?:n|ff).*',
  'active (?:now|today|yesterday|\\d+ ?\\w+ ago)|liked a message|reacted \\S+ to your (?:message|story)',
);

/** A nameless line of an export that happens to hold a colon. */
export const GROUP_EVENT = containing(' (?:created|changed|added|removed|turned|pinned|updated) ');

/** Followed by nothing, a time or a reader. */
export const RECEIPT =
  /^(?:✓{1,2} ?)?(?:sent|delivered|not delivered|read|seen|opened|received|edited|enviado|entregado|leído|visto|entregue|lid[oa]|envoyé|distribué|lu|vu|gesendet|zugestellt|gelesen|gesehen|inviato|consegnato|letto|visualizzato|verzonden|bezorgd|gelezen|gezien|отправлено|доставлено|прочитано|просмотрено|已读|已送达|既読|읽음)(?::? (.+))?$/;

export const A_WHILE_AGO = exactly(
  'just now|(?:\\d+|an?) ?(?:[smhdw]|sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|days?|weeks?) ago',
  '(?:hace|há|il y a|vor) \\d+ ?\\S+',
);

/** Stands above a chat's first message. */
export const MATCH_BANNER = exactly(
  "you (?:matched|connected) with \\S+(?: \\S+)?(?: on .*\\d| \\S+ \\S+ ago| today| yesterday)?|it's a match|you matched",
  '(?:hiciste match|tienes un match|você deu match|deu match|(?:vous avez|tu as) matché|du ha(?:tte)?st.* match|je hebt een match)(?:.*\\d| (?:mit|con|com|avec|met) \\S+)',
);

/** Opens the facts that Messenger lists under a name, above the chat. */
export const PROFILE_CARD = exactly(
  "you(?:'re| are) (?:not )?(?:friends|connected) on (?:facebook|messenger)",
);

/** Buttons, hints and dividers that are copied along with a chat. */
export const SCREEN_WORDING = exactly(
  '(?:type|send|write) an? (?:message|chat) ?|(?:type|write) (?:your message|something)|aa|enter|send|gif|message(?:\\.{3}|…| @.+)',
  'escribe un mensaje|(?:digite|escreva) uma mensagem|(?:écrivez|écris|rédigez) un message|nachricht schreiben|schreibe? eine nachricht|scrivi un messaggio',
  '(?:imessage|text message)(?: • (?:sms|rcs))?|sms|view profile|new messages?|unread messages?|your (?:turn|move)|their turn',
  '(?:double[ -])?tap to (?:view|load|replay|like|❤️?)|new snap|saved in chat|click to react|add reaction|:\\w+:',
  'start chatting|day \\d+:?|start the chat(?: with \\S+)?|you have \\d+ hours (?:left )?to .*|(?:this )?(?:match|conversation) expires in .*|.{1,30} · instagram',
  '[-—–_=*~•·. ]{3,}(?<![. ])|—|(?:\\d+|an?|one|two|three|a few) (?:minute|hour|day|week|month)s? later:?|(?:the )?next (?:day|morning):?',
);

/** Something that a person did, not said; the group is that person. */
export const EVENT = exactly(
  `(\\S+(?: \\S+)?) (?:${[
    "(?:super ?)?(?:liked|loved|commented on) (?:your|their|his|her|an?|\\S+(?: \\S+)?'s) " +
      '(?:photo|picture|prompt|answer|voice prompt|video|profile|comment|message|story|reply|poll)',
    'reacted (?:with )?\\S+ to .*|sent (?:you )?a (?:rose|super ?like|compliment)|extended (?:the|this|your) match',
    '(?:took a screenshot|screenshotted|screen[ -]recorded)(?: of)?(?: the| your)?(?: chat| snap| friendship profile)?',
    '(?:replayed|saved|changed|cleared|set) (?:an?|the|your|their) (?:\\S+ )?(?:snap|chat|voice note|wallpaper)s?(?: \\S+){0,3}',
    'saved an? (?:photo|video) (?:to|in) .*',
    'is typing|tried to call you|(?:is|are) using snapchat for web|has notifications silenced|and \\S+ (?:started a snapstreak|are now friends)',
  ].join('|')})`,
);

/** The opening of a title, or a name and an age. */
export const TITLE = containing(
  '^#+ ',
  '^[^\\s\\d]+, (?:1[89]|[2-9]\\d)$',
  '^(?:(?:my|our|the) )?(?:\\S+ )?(?:chat|convo|conversation|conversación|conversa|messages|texts) (?:with|con|com|mit|avec) (?!(?:you|u)\\b)\\S+(?: \\S+){0,3}$',
  "^here(?:'s| is) (?:the|our|my) (?:\\S+ )?(?:chat|convo|conversation)",
);

/** What the user asks or tells the coach, on a line that is set apart from the chat. */
export const TO_THE_COACH = containing(
  '\\bshould i (?:double[ -]text|(?:text|message|reply|write|ask) (?:her|him|them|again|back))',
  '^(?:and |then |still )*(?:no (?:reply|response|answer)\\b|nothing since|(?:s?he |i (?:got|was) )?left (?:me )?on (?:read|seen|delivered))',
  "^(?:and |now )?s?he (?:still )?(?:never|hasn'?t|didn'?t) (?:repl|respond|answer|text)",
  '^(?:later )?(?:that|the same|[a-z]{3,6}day) (?:morning|afternoon|evening|night):?$',
  '\\b(?:what|how|wtf) (?:\\w+ ){0,2}(?:should|do|can) i (?:even |actually |possibly )?(?:say|do|reply|respond|answer|text|send)',
  '\\bwhat does (?:this|that) mean|\\bany advice|\\b(?:is|does) s?he (?:even |still )?(?:into|like|interested)',
);

/** Stems of the words around the quotation in a tapback that arrived as text. */
export const TAPBACK = containing(
  '^(?!i |we )(?:\\S+ )?(?:loved|liked|disliked|laughed at|emphasi[sz]ed|questioned|reacted .+ to|removed an? .+ from)$',
  '^le (?:encant|gust)|^no le gust|^(?:se )?ri[oó]|enfatiz|^(?:amou|adorou|curtiu|gostou|riu)|a (?:aimé|adoré|ajouté|ri)|aime|adore',
  'gefällt|herz|gelacht|lachte|hervorgehoben|ha (?:aggiunto|messo)|vond|нрав|喜欢|赞了|いいね',
);
export const MEDIA_TAPBACK = exactly(
  '(?:loved|liked|disliked|laughed at|emphasi[sz]ed|questioned) an? (?:image|photo|movie|video|attachment|audio message|sticker)',
);

/** Where an exporter's notes about a message begin. */
export const FOOTER =
  /^(?:reactions|tapbacks):$|^this message responded to an earlier message|^\(- .* -\)$|^\{reactions\}$/;

export const EDITED = containing(
  'edit[eaóo]|bearbeitet|modifi|bewerkt|rediger|edytow|muokat|düzenl|diedit|измен|редакт|تعديل|נערכה|एडिट|编辑|編集|수정',
);

const KINDS =
  'image|photo|pic|picture|selfie|video|gif|sticker|meme|audio|voice (?:note|message|memo|clip)|video (?:note|message)|' +
  'attachment|album|document|file|media|reel|post|snap|location|contact(?: card)?|poll|' +
  'foto|imagen|imagem|immagine|bild|vídeo|vidéo|áudio|фото|видео|стикер|图片|照片|语音|视频|表情|写真|사진';
const FILE = '.*\\.(?:jpe?g|png|gif|heic|webp|mp[34]|mov|m4a|opus|caf|pdf|vcf)';

export const MEDIA = exactly(
  '<[^\\d<>][^<>]{2,}>|\\[ .+ \\]|\\uFFFC+|!\\[.*\\]\\(.*\\)',
  `[[(*](?:(?:sent|sends) )?(?:an? )?(?:\\S{1,3} )?(?:${KINDS})s?(?: of .*|,? [\\d:]+)?[\\])*]`,
  `(?:${FILE}.* )?(?:${KINDS}|afbeelding) (?:omitted|weggelassen|omitid[oa]|ocultad[oa]|absente?|omis|omess[oa]|weggelaten)`,
  `${FILE} ?\\([^()]{5,}\\)|(?:/|~/|attachments/)${FILE}|[\\w-]+(?= ?\\.)\\.(?:jpe?g|png|heic|mov)`,
  'location: https://maps\\.\\S+|live location shared',
);
/** Stands for media only where an app is known to write it. */
export const MEDIA_KIND = exactly('image|imagen|imagem|immagine|bild|attachment|sticker|gif');
export const SENT_MEDIA = new RegExp(`^(.{1,40}?) sent (?:an?|\\d+) (?:${KINDS})s?\\.?$`, 'i');
