import { wordSet } from '../words.ts';

/** Phrases that a name may follow, separated by commas. Case, accents and apostrophes do not matter. */
export const CUES = {
  /** Little but a name can follow. */
  naming: `
    my name is, my names, name is, names, name's actually, name is actually, call me, calls me, called me,
    i go by, goes by, known as, short for, nickname is, surname is, surnames, last name, first name, save me as, save it as, ask for, say hi to,
    me llamo, se llama, mi nombre es, me dicen, me llaman, llámame, apellido es, em dic,
    meu nome é, nome dela é, nome dele é, me chamo, chamo-me, se chama, chama-se, me chamar de, me chama de,
    me chamam de, sobrenome é,
    m'appelle, s'appelle, moi c'est, moi cest, prénom est, prénom c'est, nom est, nom c'est, appelle-moi, appelle moi,
    ich heiße, heiße, name ist, nenn mich, nennen mich, namens,
    mi chiamo, si chiama, nome è, chiamami, mi chiamano,
    ik heet, naam is, noem me, jag heter, jeg heter, jeg hedder, mitt namn är, nimeni on,
    mam na imię, nazywam się, jmenuji se, jmenuju se, mă numesc, mă cheamă, a nevem, zovem se,
    benim adım, adım, ismim, меня зовут, зовут меня, мене звати, мене звуть, με λένε, ονομάζομαι,
    اسمي, मेरा नाम, पूरा नाम, mera naam, nama saya, nama aku, namaku`,

  /** A name follows, or else anything that a person can be. */
  self: `
    i'm, i am, i'm actually, soy, sou, sou o, sou a, aqui é o, aqui é a, je suis, ich bin, ich bin der,
    ich bin die, hier ist, sono, ik ben, jag är, jeg er, jestem, olen, sunt, είμαι ο, είμαι η`,

  /** A name follows, or else anything at all. */
  pointing: `
    it's, it is, this is, that's, you're, you must be, meet, named, called, is called, c'est, das ist,
    heißt, heet, eres, é o, é a, это, я`,

  greeting: `
    hi, hey, regards, cheers, heya, hiya, hello, morning, night, goodnight, dear, thanks, thank you, sorry, bye, meet you,
    evening, afternoon, sweet dreams, sleep well, take care, good luck, happy birthday, love you, miss you,
    hola, buenas, gracias, encantado, encantada, mucho gusto, oi, olá, prazer, obrigado, obrigada,
    salut, bonjour, bonsoir, coucou, merci, enchanté, enchantée, hallo, danke, moin, servus, freut mich,
    ciao, piacere, grazie, hoi, hej, cześć, merhaba, привет`,

  relation: `
    friend, friends, bestie, bff, buddy, mate, mates, pal, roommate, roommates, roomie, flatmate, flatmates,
    housemate, housemates, neighbour, neighbor, coworker, co-worker, colleague, boss, manager, therapist,
    ex, ex-wife, ex-husband, boyfriend, girlfriend, bf, gf, partner, wife, husband, fiancé, fiancée,
    sister, sisters, sis, brother, brothers, my bro, twin, sister-in-law, brother-in-law, cousin, cousins,
    mum, mom, mother, dad, father, stepdad, stepmom, stepmum, son, sons, daughter, daughters, kid, kids,
    niece, nephew, aunt, auntie, uncle, grandma, grandpa, granny, nan, grandson, granddaughter, twins`,

  /** Kept apart because an English dictionary cannot say what else might follow these. */
  foreignRelation: `
    amigo, amiga, amigos, amigas, hermano, hermana, primo, prima, compañero, compañera, compi,
    compañero de piso, compañera de piso, hijo, hija, madre, padre, tío, tía, sobrino, sobrina, novio,
    novia, vecino, vecina, jefe, jefa, abuela, abuelo, irmão, irmã, filho, filha, mãe, pai, colega,
    namorado, namorada, sobrinho, sobrinha, vizinho, vizinha, ami, amie, pote, copain, copine, coloc,
    collègue, frère, sœur, soeur, cousine, fils, ma fille, ma mère, mon père, tante, oncle, voisin, voisine,
    freund, freundin, kumpel, mitbewohner, mitbewohnerin, bruder, schwester, kollege, kollegin, sohn,
    tochter, mutter, vater, onkel, nachbar, nachbarin, amico, amica, fratello, sorella, cugino, cugina,
    coinquilino, coinquilina, collega, figlio, figlia, zio, zia, vriend, vriendin, broer, zus, huisgenoot,
    kompis, syster, bror, przyjaciel, przyjaciółka, koleżanka, kolega, siostra, brat, arkadaşım,
    друг, подруга, брат, сестра`,
};

export type Cue = keyof typeof CUES;

/** Directly after a name that introduces its bearer: "Fraser btw", "Noor here". */
export const SIGN_OFFS = wordSet('btw here speaking again');

/** May follow a name without carrying its clause on. */
export const CLAUSE_STARTS = wordSet(`
  btw and but by from lol haha nice whats what you u wbu hbu not though tho actually i im y e et und en
  है hai
`);

/** Stand beside a signature. */
export const KISSES = wordSet('x xx xxx xo xoxo');
/** After these a given name is a place: "from Sofia". */
export const PLACING = wordSet('in from to at near de da en aus');

/** Between one of these and ", you" stands the person who is spoken to. */
export const INTERJECTIONS = wordSet('ok okay alright fine well wow oh haha lol yes yeah no');
export const YOU = wordSet('you u youre your ur');

export const AND = wordSet('and y e et und');
export const POSSESSIVES = wordSet('my his her our their your ur');
/** Portuguese puts one in front of a name. */
export const ARTICLES = wordSet('o a');
export const TITLES = wordSet('dr dra mr mrs ms mx prof herr frau sr sra srta mme');

/** "im" is "in the" among these. */
export const GERMAN = wordSet(
  'ich wir und nicht ist bist sind das der ein eine mit auch wie oder uns dich heute morgen',
);

/** The next message is likely to hold a bare name. */
export const NAME_QUESTION =
  /\b(?:(?:your|ur) (?:\w+ )?(?:name|surname)|te llamas|tu nombre|seu nome|teu nome|t['’]appelles|ton pr[ée]nom|hei(?:ß|ss)t du|ti chiami|heet je)\b/gi;

/** Introductions in scripts that have no spaces between words. The name is the one group that matches. */
export const UNSPACED_INTRODUCTION =
  /(?:我叫|我的名字[是叫])(\p{sc=Han}{2,3})(?!\p{sc=Han})|名前は(\p{L}{1,8}?)(?:です|だよ)|([\p{sc=Han}\p{scx=Katakana}]{1,8})と(?:申|言い|いい)|이름은 (\p{sc=Hangul}{2,4}?)(?:이에요|예요|입니다|이야|야)/gu;
