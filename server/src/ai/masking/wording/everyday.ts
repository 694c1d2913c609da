import { wordSet } from '../words.ts';

/** Small words and chat slang: never a name that has to be guessed, however they are capitalised. */
export const FILLERS = wordSet(`
  i im ive id ill u ur you your youre youve youll he hes she shes we they theyre it its me my the a an and
  but or so not no yes is are was were isnt wasnt dont doesnt didnt cant wont wouldnt couldnt havent
  thats theres whats whos lets this that what who how when where why if to in on at of for from with by too
  just here there now then also all has had have said says sorry thanks please good nice hi hey hello oh
  ok okay lol lmao lmfao haha hahaha hehe omg btw tbh ngl imo idk idc rn fr af irl fyi brb omw otw jk tho
  pls plz thx ya yea yeah yep yup nah nope ugh hmm um gonna wanna gotta kinda sorta tryna def deffo defo
  tmrw tmr tmw tonite asap cuz bc xx xxx xo xoxo ty lowkey highkey prob probs obvs dtf fwb wfh ooo
  dr mr mrs ms prof babe baby bae bro bruh dude mate cutie hun bestie bby daddy bf gf
  y e o de del el la los las le les un una um uma que con com por para pero mas muy muito si sim nao
  tu te yo eu vc voce se es en em na da do jaja jajaja jeje kkk kkkk rs aqui así mañana amanhã luego
  depois hoy hoje cuando quando ahora agora tarde et est je toi moi pas ou mais très là ici qui des du
  au mdr ptdr bien demain ce ça quand comme aussi und ich ist nicht auch der die das ein eine sie
  aber hier da noch schon einfach mal so morgen hat di il non ma che qui anche domani dopo stasera
  ik niet het een och inte nie и а не я
`);

/** Written with a capital, or missing from a dictionary, and yet no name: what people say that they are. */
export const DESCRIPTIONS = wordSet(`
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat
  january february march july september october november december christmas easter halloween
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  english british irish scottish welsh american canadian australian aussie kiwi brit french german dutch
  spanish italian portuguese greek polish swedish danish finnish swiss czech turkish thai filipino filipina
  latino latina hispanic asian african arab desi pakistani bangladeshi bengali punjabi tamil gujarati
  israeli iraqi saudi emirati somali nepali kurdish korean mexican indian brazilian russian persian
  jamaican cuban puerto dominican moroccan kenyan sri texan european caribbean chilean venezuelan
  jewish muslim christian catholic hindu sikh buddhist mormon protestant baptist lutheran
  aries taurus gemini cancer virgo libra scorpio sagittarius capricorn aquarius pisces
  bi pan trans cis enby nonbinary poly enm demi adhd ocd neurodivergent celiac coeliac pescatarian keto
  hangry hungover knackered gutted chuffed shattered skint stoked buzzin chillin delulu shook meh
  infj infp intj intp enfj enfp entj entp isfj isfp istj istp esfj esfp estj estp
  single vegan student arzt koch anwalt pilot fan mama papa mutter vater deutsche deutscher
  hinge tinder bumble okcupid grindr badoo instagram insta ig snapchat whatsapp telegram facebook tiktok
  uber netflix spotify google iphone fifa covid
`);

/** Speaker labels that say who speaks without naming them. */
export const ROLES = wordSet(`
  me myself i you u them they him he her she match date girl guy boy man woman user coach person self other
  yo tú él ella ellos eu você ele ela moi toi lui elle ich du er sie io lei ik jij hij zij jag han hon
  ja ty on ona я ты он она 我 你 他 她 对方 私 僕 俺 自分 相手 彼 彼女 나 너 상대 أنا هو هي
`);

/** Words that head a line with a colon, in front of anything but a speaker's message. */
export const HEADINGS = wordSet(`
  update edit note notes ps pps nb question answer q context background bio profile prompt warning reminder
  disclaimer confession spoiler hint tip idea plan option rule verdict result status summary subject re fwd
  pro pros con cons likes dislikes loves hates interests hobbies job work age height location name pets lives dealbreaker
  goal goals fact twist take opinion news story time place address phone number email mail link seriously
  honestly anyway first second third finally today tomorrow tonight yesterday reactions tldr pov psa eta
  http https tel
  pregunta nota ojo aviso dato actualización pd pergunta obs detalhe atualização attention bref info
  frage achtung übrigens hinweis tipp vorschlag antwort adresse domanda aggiornamento vraag pytanie вопрос
`);

/** Lower-case words inside a surname. */
export const PARTICLES = wordSet('van von der den de del della di da dos das du la le bin al el');

/** After these a word is a thing: "the bill", "some grace". */
export const DETERMINERS = wordSet(`
  a an the some any my your ur his our their every each of in at little have has had
`);

/** In front of a verb: "i hope", "lets mark". */
export const SUBJECTS = wordSet(`
  i we they he she who lets dont cant wont gonna ill
`);

/** In front of a verb only when the sentence goes on: "you will love it", but "thank you will". */
export const SUBJECTS_OR_OBJECTS = wordSet(`
  you u it that this there what when where how really just still never probably definitely
`);

/** Behind any verb: "mark it", "chase the". */
export const OBJECTS = wordSet('it the my me');

/** Behind a helping verb: "will you", "hope so". */
export const AFTER_HELPING_VERBS = wordSet(`
  you u ya i we they he she it the that this there my your ur youre its do be so not everything all
`);

/** After these comes the person who is spoken to. */
export const ADDRESSING = wordSet('hi hey hello yo thanks sorry night morning bye');

/** In front of a month or a season. */
export const BEFORE_DATES = wordSet('in since until this last next early late mid th st nd rd');
