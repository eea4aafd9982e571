import { applyReplacements, type Replacement } from './notation';

/** Each lower-case symbol with its English and Chinese names. Longer Chinese names come first. */
const UNIT_NAMES: [symbol: string, english: string, chinese: string][] = [
  ['km', 'kilomet(?:re|er)|km', '千米|公里'],
  ['dm', 'decimet(?:re|er)', '分米|公寸'],
  ['cm', 'centimet(?:re|er)|cm', '厘米|釐米|公分'],
  ['mm', 'millimet(?:re|er)', '毫米|公釐'],
  ['m', 'met(?:re|er)', '米|公尺'],
  ['mi', 'mile', '英里'],
  ['yd', 'yard|yd', '英[码碼]'],
  ['ft', 'foot|feet', '英尺'],
  ['inch', 'inche', '英寸|英吋'],
  ['tonne', 'tonne|ton', '公?[吨噸]'],
  ['kg', 'kilogram|kilo|kg', '千克|公斤'],
  ['mg', 'milligram', '毫克'],
  ['g', 'gram', '公克|克'],
  ['ml', 'millilit(?:re|er)', '毫升'],
  ['l', 'lit(?:re|er)', '公升|升'],
  ['h', 'hour|hr', '[个個]?小[时時]|(?<=[/每])[时時]'],
  ['min', 'minute|min', '分[钟鐘]'],
  ['s', 'second|sec', '秒[钟鐘]?'],
  ['mol', 'mole', '摩尔|莫耳'],
  ['kn', 'kilonewton', '千牛[顿頓]?'],
  ['n', 'newton', '牛[顿頓]?'],
  ['kj', 'kilojoule', '千焦耳?'],
  ['j', 'joule', '焦耳?'],
  ['kwh', 'kilowatt.hour', '千瓦[时時]'],
  ['kw', 'kilowatt', '千瓦'],
  ['w', 'watt', '瓦特?'],
  ['kpa', 'kilopascal', '千帕'],
  ['pa', 'pascal', '帕(?:斯卡)?'],
  ['v', 'volt', '伏特?'],
  ['ma', 'milliamp(?:ere)?', '毫安培?'],
  ['a', 'amp(?:ere)?', '安培?'],
  ['ω', 'ohm', '[欧歐]姆|欧(?!元)'],
  ['c', 'coulomb', '库仑|庫侖'],
  ['hz', 'hertz', '赫[兹茲]?'],
  ['°', '(?:° ?|degrees? )c(?:elsius)?|degree|deg', '[摄攝]氏度|(?<![\\u4e00-\\u9fff])度'],
  ['%', 'per ?cent', '[个個]百分[点點]'],
];

const SYMBOL = UNIT_NAMES.map(([symbol]) => symbol)
  .sort((left, right) => right.length - left.length)
  .join('|');
const POWER = `(?:${SYMBOL})(?:\\^[23])?`;

/** Regular expression source that matches a unit in the output of `abbreviateUnits`. */
export const UNIT_SOURCE = `${POWER}(?:/${POWER})?(?![a-z])`;

const ABBREVIATIONS: Replacement[] = [
  ...UNIT_NAMES.map(([symbol, english, chinese]): Replacement => [
    new RegExp(`(?<![a-z])(?:${english})s?(?![a-z])|${chinese}`, 'g'),
    ` ${symbol}`,
  ]),
  [/(?<![a-z])(?:kph|kmph|kmh)\b/g, 'km/h'],
  [/(?<![a-z])cc\b/g, 'cm^3'],
  [/(?<![a-z])mps\b/g, 'm/s'],
  [/(?<![a-z])mph\b/g, 'mi/h'],
  [new RegExp(`(?:square|sq\\.?|平方) *(${SYMBOL})\\b`, 'g'), ' $1^2'],
  [new RegExp(`(?:cubic|\\bcu\\.?|立方) *(${SYMBOL})\\b`, 'g'), ' $1^3'],
  [/ +squared/g, '^2'],
  [/ +cubed/g, '^3'],
  [/([ms])([23])\b/g, '$1^$2'],
  [/ *(?:\bper\b|每|\/) */g, '/'],
  [/[ *]*(mol|dm|cm|kg|[smhl])\^-([123])/g, '/$1^$2'],
  [/\^1\b/g, ''],
  [/\/s\/s\b/g, '/s^2'],
];

const WHOLE_UNIT_PATTERN = new RegExp(`^${UNIT_SOURCE}$`);

/** Replaces unit names in normalised `text` with symbols: "metres per second" becomes "m/s". */
export function abbreviateUnits(text: string): string {
  return applyReplacements(text, ABBREVIATIONS).trim();
}

/** Returns the symbol of the unit that the whole of `text` names, if it names one. */
export function parseUnit(text: string): string | undefined {
  const symbol = abbreviateUnits(text);
  return WHOLE_UNIT_PATTERN.test(symbol) ? symbol : undefined;
}
