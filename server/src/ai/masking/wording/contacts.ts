/** Endings that make a link of a bare domain. Those that are also words ("ok.so", "fine.it") need a path. */
export const DOMAIN_ENDINGS = `
  com org net edu gov io co app dev xyz info biz site online shop blog gg tv fm ly ee uk ca au nz ie fr nl
  br pt mx ar ch pl ru eu dk fi cz de example
`;

export const PLATFORMS = `
  insta instagram ig snap snapchat sc tiktok telegram tg discord twitter facebook fb kik wechat venmo
  cashapp paypal revolut spotify reddit twitch steam psn xbox gamertag strava letterboxd goodreads
  linkedin skype threads bluesky handle username usuario usuário pseudo
`;

/** Between a platform and the handle on it. */
export const IS = `is ist es é è est c['’]est cest är to`;

export const AT = 'at arroba arobase chiocciola';
export const DOT = 'dot punto ponto point punkt';
export const MAIL_HOSTS = 'gmail googlemail hotmail outlook yahoo icloud proton protonmail aol gmx';

export const DIGIT_WORDS = `
  zero oh one two three four five six seven eight nine double triple
  cero uno dos tres cuatro cinco seis siete ocho nueve um dois três quatro meia sete oito nove
  zéro un deux trois quatre cinq sept huit neuf null eins zwei drei vier fünf sechs sieben acht neun
  due tre quattro cinque sei sette otto
`;

export const CURRENCIES = 'usd eur gbp euros? dollars? pounds? bucks reais pesos kr zł km steps';

/** "48 Larkhollow Road" */
export const STREET_TYPES = `
  street st road rd avenue ave lane ln boulevard blvd crescent cres terrace parkway pkwy mews gardens
`;

/** Street types that are everyday words, and so count only after a capitalised name or a residence cue. */
export const LOOSE_STREET_TYPES = `
  drive dr way court ct close place pl square sq circle cir row grove hill walk trail parade highway hwy
  loop rise green view quay wharf
`;

/** "Calle Mayor 5", "12 rue Oberkampf" */
export const LEADING_STREET_TYPES = String.raw`
  rua r\. avenida avda\.? av\.? travessa alameda estrada praça calle c/ carrer carrera paseo plaza camino
  rue avenue boulevard bd impasse allée chemin quai viale piazza corso vicolo ul\. ulica strada улица ул\.
`;

/** "Finkenauweg 17", "Kerkstraat 4" */
export const STREET_ENDINGS = String.raw`
  straße strasse str\.? weg gasse allee platz damm ufer straat laan gracht plein kade gatan vägen gade vej
  veien gata katu utca sokak sokağı sok\. caddesi cad\. bulvarı
`;

export const UNITS = String.raw`flat apt\.? apartment apto\.? appt\.? suite unit piso depto\.? wohnung`;

/** Says that a house number comes next. */
export const RESIDENCE = String.raw`
  live\sat i['’]?m\sat address\sis address: place\sis come\sto up\sat up\sfrom
`;

/** Show that a number in front of a street type counts something else: "10 mins down the road". */
export const NOT_STREET_NAMES = `
  min mins minute minutes hour hours hr hrs day days week weeks year years mile miles km block blocks doors
  am pm ish the a an my your on in at to of for by from down up and or is then near off times people
`;
