import { refuse } from '../../../domain/errors';

// The xlsx library keeps an object for each style and shared text, and slows to a halt on one long
// text, on one tag of many attributes, and on tags that no spreadsheet would write in such numbers.
const limits = {
  tagsInTabs: 3_000_000,
  otherTags: 1_000_000,
  // A cell holds 32,767 characters, each of which may be written as an entity.
  textBytes: 300_000,
  attributes: 100,
  depth: 100,
};

const [open, close, slash, bang, question, doubleQuote, singleQuote] = Buffer.from(`<>/!?"'`);

const plainStretches = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
] as const;

/** Where a comment or CDATA section that begins here ends. A `<` in it opens no tag. */
function endOfPlainStretch(xml: Buffer, at: number) {
  const start = xml.toString('latin1', at, at + 9);
  const ending = plainStretches.find(([opening]) => start.startsWith(opening))?.[1];
  const end = ending ? xml.indexOf(ending, at) : at;
  return end < 0 ? refuse('sheetUnreadable') : end;
}

/** Counts the elements of one XML file, in a pass that is far quicker than parsing it. */
function countElements(xml: Buffer, max: number) {
  let [count, depth, attributes, tagAt] = [0, 0, 0, 0];
  let inTag = false;
  let quote: number | undefined;

  for (let at = 0; at < xml.length; at++) {
    const byte = xml[at];
    if (byte === open) {
      if (quote) refuse('sheetUnreadable');
      if (at - tagAt > limits.textBytes) refuse('sheetUnpacksTooLarge');
      const next = xml[at + 1];
      inTag = next !== slash && next !== bang && next !== question;
      tagAt = at;
      attributes = 0;
      if (next === slash) depth--;
      if (next === bang) at = endOfPlainStretch(xml, at);
      if (inTag && (++count > max || ++depth > limits.depth)) refuse('sheetUnpacksTooLarge');
    } else if (!inTag) continue;
    else if (quote) quote = byte === quote ? undefined : quote;
    else if (byte === doubleQuote || byte === singleQuote) {
      quote = byte;
      if (++attributes > limits.attributes) refuse('sheetUnpacksTooLarge');
    } else if (byte === close) {
      inTag = false;
      if (xml[at - 1] === slash) depth--;
    }
  }
  if (xml.length - tagAt > limits.textBytes) refuse('sheetUnpacksTooLarge');
  // A file that was cut short shows here, and not once all of it has been parsed.
  if (depth !== 0) refuse('sheetUnreadable');
  return count;
}

/** Refuses a workbook whose XML the library would be slow to read. */
export function checkMarkup(parts: Map<string, Buffer>, tabPaths: Set<string>) {
  const left = { ...limits };
  for (const [path, xml] of parts) {
    const kind = tabPaths.has(path) ? 'tagsInTabs' : 'otherTags';
    left[kind] -= countElements(xml, left[kind]);
  }
}
