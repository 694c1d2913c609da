import { describe, expect, test } from 'vitest';
import { createMasker } from './index.ts';

const SPACES = [' ', '  ', '\u00A0', '\u202F', '\t', '\u200E \u2068'];

/** In a case, «…» marks what must be hidden. Everything else must reach the model as typed. */
function check(marked, people = {}) {
  for (const space of SPACES) checkAsTyped(marked.replaceAll(' ', space), people);
}

function checkAsTyped(marked, people) {
  const text = marked.replace(/[«»]/g, '');
  const masker = createMasker({ userName: 'Zebedee', ...people });
  const masked = masker.mask(text);
  const blanked = (value) => value.replace(/█(?:[\s\p{Cf},]*█)+/gu, '█');
  expect(blanked(masked.replace(/\{[A-Z]+\d+[a-z]?\}/g, '█'))).toBe(blanked(marked.replace(/«.*?»/g, '█')));
  expect(masker.unmask(masked)).toBe(text);
}

describe("the user's name", () => {
  test.each([
    ['Renée', "«renee»!! is that «RENÉE»'s dog? «Reneeeee»"],
    ['Rose', 'night «rose». i got you a rose, «Rose»'],
    ['Will', 'Will you come? i will. thank you «will». you will love it, «Will»'],
    ['Grace', 'thanks so much «grace». oh no «grace»'],
    ['Mark', 'hey «mark» the bar is shut. «Mark» you are trouble. mark my words'],
    ['Faith', 'have a little faith «Faith», a leap of faith'],
    ['Łukasz', 'cześć «Łukaszu», pozdrów «Łukasza»'],
    ['Daniel', 'Daniela met «Daniel»'],
    ['Bill', 'hey «bill», split the bill?'],
    ['June', '«June», are you free on 3 June or in june?'],
    ['Don', "i don't know, «don»"],
    ['Dan', 'Danielle likes to dance, «dan»'],
    ['Anne-Sophie Løkke', '«anne sophie»? «Sophie»? «lokke»? «Anne-Sophie»!'],
    ['Jörg', '«Joerg», ist das «Jörgs» Hund?'],
    ['Ömer Işık', '«OMER ISIK» naber'],
    ['Анна', '«Анна», привет! передай «Анне», видел «Анну»'],
    ['Νίκος', 'γεια σου «Νίκο», ο «ΝΙΚΟΣ»'],
    ['王小明', '你好«小明»，«王小明»是你吗'],
    ['さくら', '«さくら»さん、こんにちは'],
    ['김민준', '«민준»아 뭐해'],
    ['Tom', '我是«Tom»啊'],
    ['محمد', 'مرحبا «محمد» و«محمد»'],
    ['प्रिया', 'नमस्ते «प्रिया» जी'],
    ['Nguyễn Thảo', 'chào «Thao», «nguyen»'],
    ['J', 'ok «J», j/k'],
    ['(Jo)*', 'hi «jo»'],
    ['🦊', 'hey «🦊»'],
    ['Sam', '«Sam Baker», a baker. see you «Sam» Friday'],
  ])('%s: %s', (userName, marked) => check(marked, { userName }));
});

describe('speaker labels', () => {
  test.each([
    '«Oluwaseun»: hey\nMe: hi «oluwaseun»',
    '«xiomara»: hey\nme: hi',
    '«Tiger»: hi\nMe: hi «Tiger»',
    '9/15/26, 7:28\u202FPM - «Ngozi Eze»: hello',
    '15.09.26, 19:28 - «Wiebke»: Moin',
    '15/9/26, 7:28 p.\u00A0m. - «Itziar»: hola',
    '\u200E[9/20/26, 8:31:10 PM] ~ «Tariq» 🌙: hello',
    '[6:07 PM, 4/13/2026] «Ludwig» van «Aerts»: hello',
    '19:02 «Saoirse»: hi',
    '**«Bronwyn»:** hi\n> «Idris»:\nhello',
    '«Ottilie» (8:31 PM): hi',
    '«Mia»:hey\n«Mia»:5 mins',
    '«Светлана»: привет',
    '«李娜»：你好\n«李娜»：在吗',
    '«wren04»: hi\nme: hi',
    '«Ottoline» — Today at 9:02 PM\nhi\n«Idris» — Today at 9:05 PM\nhey',
    '«Bronwyn»\nhi there\nYou sent\nhey\n«Bronwyn»\nnice dog',
    '«K»: k cool\nMe: ok',
  ])('%j', (marked) => check(marked));

  test('come from `names` too, except the alias and mere roles', () =>
    check('me and you and «jake» from Hinge, with Bea «Okafor»', {
      matchAlias: 'Bea',
      names: ['Me', 'You', 'Jake from Hinge', 'Bea'],
    }));
});

describe('introduced names', () => {
  test.each([
    'im «thandiwe» btw',
    "I'm «Wojciech Nowak», nice to meet you",
    'im «mark», you?',
    "I'm «Khaled». I'm «Dominic». I'm «Darin». I'm «Blossom»!",
    "I'm Dr. «Amara» J. «Singh»",
    "hey, it's «Odalys»! last name «Nwosu», «Oda» for short",
    '«Priyanka» is my sister. «Oskar», my brother, too. i love Lisbon, my aunt lives there',
    'my name is «ifeoma okonkwo»',
    "name's «Cormac». friends call me «mac»",
    'hey its «Anouk» from bumble',
    'this is «jess» from hinge',
    '«Ravindra» here!',
    'hi «Yevgenia»! hey «tamsin», you up',
    "Me: what's your name?\nHer: «Ishbel»",
    'my sister «Maeve» and her bf «kwame» are coming',
    'my friends «Ana», «Bolaji» and «Cyrus» love Lisbon',
    'my flatmate, «Ruaridh», cooks',
    'my daughter is called «Wrenna»',
    "that is my cousin «Tevita»'s car",
    'soy «Nerea», mi hermana «Ainhoa» vive en Bilbao',
    'hola soy «pablo» y me llamo así por mi abuelo',
    'me chamo «Iracema» dos «Santos», minha irmã «Jussara» também vai',
    "je m'appelle «gwenaëlle», ma coloc «Solène» adore Angèle",
    'Ich bin «Annika», mein Bruder «Torben» ist auch da',
    'ich heiße «Hauke»',
    'mi chiamo «Ginevra», il mio amico «Tancredi» vive a Roma',
    'ik ben «Marijke», mijn zus «Fenna» komt ook',
    'jag heter «Solveig»',
    'mam na imię «Bożena»',
    'меня зовут «Ярослава», моя подруга «Злата» тоже',
    '我叫«陈静»，你呢',
    'free on friday, «Hannah»? «Marcus», stop it',
    'had the best time\n- «Ottoline»',
    'okay «Niamh», you got me',
    'take care «Yewande»',
    "I'm «Thomasina», though «Thommy» will do",
    'sleep well,\n«Ishbel»',
    'see you there! «Ellie» xx',
    "I'm «Liz», or «Elizabeth» at work, and I grew up in Sofia",
    'the table is under Mr. «Alaric Penhale»',
    'post it to Ms «Hope Baker», or Frau «Gesine Ohlendorf»',
    'मेरा नाम «अर्जुन चौहान» है। आपका क्या है?',
    'मेरा नाम «कविता» है। ठीक है',
    'mera naam «ishaan bhatia» hai',
  ])('%j', (marked) => check(marked));
});

describe('contact details', () => {
  test.each([
    'call «+1 (415) 555-0132» at 7:30',
    '«415-555-0132» or «4155550132» or «555-0132»',
    'its «07700 900 123» 7pm ok?',
    '«+44 (0)20 7946 0958»',
    '«(11) 98765-4321», «612 34 56 78», «06.39.98.41.27», «0171/3920045»',
    'llama al «612 345 678» o «612 345 000»',
    '«+91 98765 43210» or «090-1234-5678»',
    '«4155550132»,«4155550133»',
    'alle 21. «347 123 4567». 5 min',
    '«٠٥٠١٢٣٤٥٦٧»',
    'tel:«2025550143».',
    'my number,«2025550143»',
    '«+47 22 33 44 55» or «22 33 44 55»',
    '«five five five, oh one four two»',
    "«o'neil+dating@mail.example.co.uk». or «josé@exämple.es»",
    '«kit (at) example (dot) org» or «kit.marlowe at gmail dot com» or «kitm99 at gmail»',
    'follow «@moss.and.fern», or «@88keys».',
    'my ig is «mossandfern»',
    'snap: «kitkat99» / discord «kit#4821»',
    'im «kit.marlowe» on insta',
    "insta's «janedoe». its «janeydoodle» on tiktok",
    'add me on snap «kitm99»',
    'find me on LinkedIn as «Kit Marlowe»',
    'ok fine, «kitmarlowe99»',
    'my @ is «kit.marlowe»',
    'find me, «kit_marlowe»',
    'mein Insta ist «lenchen.unterwegs»',
    'cashapp is «$kitmarlowe»',
    'see «https://example.com/a?b=1», «www.example.org» (or «instagram.com/kit») «t.me/kitm»',
    '«kitmarlowe.com» is my site',
    'im at «221B Baker Street», «apt 4», London «NW1 6XE»',
    '«1600 N Maple Ave» at 8',
    '«Am Alten Hafen 3, 28195» Bremen, or «88 Broadway»',
    '«350 W 42nd St»',
    'i live at «14 willow close»',
    '«77 Ocean Drive», Miami',
    'its «9 elm road» btw',
    "j'habite au «12 rue des Trois Frères» à 20h",
    'vivo en «Calle de la Luna 14, 3º B» en Madrid',
    '«Via Garibaldi 23» alle 8',
    '«Kerkstraat 41a», «Berliner Straße 8», «Hauptstr. 5», «Storgatan 12»',
    'adresim «Ihlamur Sokağı No: 4», iş yerim «Moda Cad. No:118»',
  ])('%j', (marked) => check(marked));
});

describe('ordinary chat', () => {
  test.each([
    'plot twist: i hate tacos\nupdate: i love them\nFun fact: owls\nUpdate: no\nMe: ok',
    'Pros: tall\nCons: Arsenal fan\nHer: rude',
    'serious question: pineapple?\ntbh: no\nMe too :)',
    'Dinner at 7:30?\nMe: yes',
    'im tired. im 16. im sooo sleepy. im knackered, im chillin, im vegan, im underage',
    "I'm Italian. I'm Nigerian, I'm Jewish, I'm Scorpio, I AM DONE, I'm Not Interested",
    "i'm seventeen. im uncomfortable. im suicidal. im asexual. im overthinking. im ghosted",
    'call me later, call me tmrw, call me crazy, call me old-fashioned. my name is boring',
    "it's Radiohead! its Friday. this is Berlin. it's Taylor Swift",
    'my friend loves Phoebe Bridgers. my sister lives in Leeds. my mom is Greek. my ex texted',
    'Ich bin Lehrerin und wir sind im Biergarten. Ich bin Single',
    'soy enfermera, soy de Sevilla. je suis fatiguée. sono stanco. sou médica',
    'on 12.03.2025 19:30, 2025-03-12, 3/4/25 8pm, 2019-2023, 19.30-21.00, 1900-2100',
    '$1 500 000 or 1.250.000 € or 12,000,000 or 800-1200. won 21-19 21-17 21-15',
    'meet @7pm or @ the bar. ok.so anyway.it was fine. e.g. this',
    'insta is overrated. snap me later. my spotify is embarrassing. i saw it on tiktok',
    '10 mins down the road, a 2 hour drive, 3 day road trip, 5 Guys on Oxford Street',
    'plaza Mayor a las 8. rue Oberkampf à 20h. Alexanderplatz 19 Uhr',
    'one two three go. i work at outlook.',
    'toman mate amargo. deposit 500 usdt at the link',
    "I'm Sixteen. I'm Underage. I'm Peruvian. Dr Pepper Zero and Mr Brightside",
    'Job: nurse\nMovie: Dune\nStep 1: go\nMe: hi',
    'Berlin here we come',
    'my top two:\n- Blur\n- Radiohead',
    'Sofia, Bulgaria. I did Athens, Sofia and Belgrade',
    'blink182 at seven30, gate B12, RTX4090, AirPods25',
    'haha Lisbon, you?',
  ])('%j', (text) => check(text));
});
