import { refuse } from '../../../domain/errors';
import { textIn } from './textIn';

// A few words are too little for a detector's statistics: it takes one Big5 name in four for
// something else. But in the wrong encoding, most words hold a character that nobody uses.

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, at) => from + at);

const charactersOf = (label: string, leads: number[], trails: number[]) =>
  new TextDecoder(label).decode(
    Uint8Array.from(leads.flatMap((lead) => trails.flatMap((trail) => [lead, trail]))),
  );

let everydayChinese: Set<string> | undefined;

/** Those of GB 2312, the common ones of Big5, and their punctuation. */
const everydayCharacters = () =>
  (everydayChinese ??= new Set(
    charactersOf('gb18030', range(0xb0, 0xf7), range(0xa1, 0xfe)) +
      charactersOf('big5', range(0xa4, 0xc5), [...range(0x40, 0x7e), ...range(0xa1, 0xfe)]) +
      charactersOf('gb18030', [0xa3], range(0xa1, 0xfe)) +
      '\u3000、。·—㎡',
  ));

const everydayWestern = /(?<=[a-z])[À-ÿ’²]{1,2}|[À-ÿ]{1,2}(?=[a-z])|[¥€£°–\xa0]/gi;
const addressWords = /[栋棟楼樓幢座室号號房区區东東西南北单單元户戶费費㎡]/g;
// The commonest surnames, then the traditional forms of those that have one.
const surnames =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘于蒋蔡余杜叶程苏魏吕丁任沈姚卢姜崔钟谭陆汪范金石廖贾夏韦方白邹孟熊秦邱江尹薛' +
  '張劉陳楊黃趙吳孫馬羅鄭謝許韓馮鄧蕭蔣葉蘇呂盧鍾譚陸賈韋鄒';
const startOfAName = new RegExp(`(?<!\\p{sc=Han})[${surnames}](?=\\p{sc=Han})`, 'gu');
const insideAWord = /[a-z]\p{sc=Han}|\p{sc=Han}[a-z]/gu;
const beyondAscii = /[^\0-\x7f]/gu;

function readingIn(label: string, bytes: Uint8Array) {
  const text = textIn(label, bytes);
  const distinct = (pattern: RegExp, among = text) => [...new Set(among.match(pattern))];
  const odd =
    label === 'windows-1252'
      ? distinct(beyondAscii, text.replace(everydayWestern, ''))
      : [
          ...distinct(beyondAscii).filter((each) => !everydayCharacters().has(each)),
          ...distinct(insideAWord),
        ];
  const damage = text.includes('\ufffd') ? 2 : 0;
  const familiar = distinct(addressWords).length + distinct(startOfAName).length;
  return { label, text, odd: odd.length, score: 2 * familiar - odd.length - damage };
}

const firstWordOf = (text: string) => /[^\0-\x7f]{1,10}/.exec(text)?.[0] ?? '';

/** Reads GBK, Big5 or Western text. What reads as well in two of them is refused with both readings. */
export function decodeShort(bytes: Uint8Array) {
  const [best, next] = ['gb18030', 'big5', 'windows-1252']
    .map((label) => readingIn(label, bytes))
    .sort((a, b) => b.score - a.score);
  if (!best || !next || best.text.includes('\ufffd')) refuse('sheetUnreadable');
  // One rare character in a name is not enough to rule GBK out.
  const leadNeeded = best.odd > 0 || best.label === 'big5' ? 2 : 1;
  if (best.score - next.score < leadNeeded) {
    refuse('sheetEncodingUnclear', { one: firstWordOf(best.text), other: firstWordOf(next.text) });
  }
  return best.text;
}
