import { exactly, wordSet } from './patterns.ts';

/** In calendar order. Each may be cut short, down to three letters. */
const MONTH_NAMES = [
  'january januar januari jänner janvier enero janeiro gennaio января ocak stycznia',
  'february februar februari février febrero fevereiro febbraio февраля şubat lutego',
  'march märz mars marts marzo março maart mrt maret марта mart marca',
  'april avril abril aprile апреля nisan kwietnia',
  'may mai mayo maio maggio mei maj мая mayıs maja',
  'june juni juin junio junho giugno июня haziran czerwca',
  'july juli juillet julio julho luglio июля temmuz lipca',
  'august augusti augustus août agosto agustus августа ağustos sierpnia',
  'september septembre septiembre setembro settembre сентября eylül września',
  'october oktober octobre octubre outubro ottobre октября ekim października',
  'november novembre noviembre novembro ноября kasım listopada',
  'december dezember desember décembre diciembre dezembro dicembre декабря aralık grudnia',
];

export const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names
      .split(' ')
      .flatMap((name) => [name.slice(0, 3), name.slice(0, 4), name.slice(0, 5), name])
      .map((spelling) => [spelling, index + 1] as const),
  ),
);

export const DAY = exactly(
  'today|yesterday|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?',
  'hoy|ayer|lunes|martes|miércoles|jueves|viernes|sábado|domingo|hoje|ontem|segunda|terça|quarta|quinta|sexta',
  "aujourd'hui|hier|(?:lun|mar|mercre|jeu|vendre|same)di|dimanche",
  'heute|gestern|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch',
  'oggi|ieri|(?:lune|marte|mercole|giove|vener)dì|sabato|domenica',
  'vandaag|gisteren|(?:maan|dins|woens|donder|vrij|zater|zon|mån|man|tis|tirs|ons|tors|fre|lör|lør|sön|søn)dag',
  'idag|igår|dzisiaj|dziś|wczoraj|bugün|dün|kemarin|اليوم|أمس|आज|कल',
  'сегодня|вчера|понедельник|вторник|среда|четверг|пятница|суббота|воскресенье|пн|вт|ср|чт|пт|сб|вс',
  '[今昨][天日]|(?:星期|周|週).|.曜日|오늘|어제|.요일',
);

/** Short weekdays that are also names, and so count only with a full stop or before a date. */
export const DAY_OR_NAME = /^(?:sam|dom|gio)(?:\.|,? (?=\d\d?[ /]))/;

/** Words that belong in a date and mean nothing alone. */
export const CONNECTOR = wordSet(
  'at on st nd rd th um uhr à le a la las de às feira alle ore om kl klo o в г ч น utc gmt',
  'mo di mi do fr sa so ma wo vr za zo lun mar mié jue vie sáb seg ter qua qui sex mer jeu ven dim sab',
);

export const BEFORE_NOON = wordSet('am vorm fm öö ص πμ 上午 凌晨 清晨 早上 午前 오전');
export const AFTER_NOON = wordSet('pm nachm em ös م μμ 下午 傍晚 晚上 午後 오후');
