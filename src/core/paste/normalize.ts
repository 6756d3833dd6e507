const URL = /(?:https?:\/\/|www\.)[!-~]+|[\w.+-]{1,64}@[\w-]{1,63}\.[a-z.]{2,20}/gi;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3\ufe0e\ufe0f\ufeff]/g;
/** Controls, lone surrogates, private use, and ligatures that NFKC expands up to 18 times. */
const UNUSABLE = /[\0-\t\v-\x1f\x7f\ud800-\udfff\ue000-\uf8ff\ufdf0-\ufdff]/gu;
const STRUCK_THROUGH = /(?<![\d~])~[^~\s](?:[^~\n]{0,60}[^~\s])?~(?=\s|$)/g;
const ARROW = /(?:[-=]{0,4}[>→⇒⇨⟶➔➜➝➞➡➤⮕▶►»⏩👉🔜] ?){1,6}/gu;
const EMOJI = /[\u2190\u2191\u2193-\u21ff\u2300-\u2bff\u{1f000}-\u{1faff}•]/gu;

/** Emoji that stand for a word which the field readers know. */
const EMOJI_WORDS: [RegExp, string][] = [
  [/[💰💵💲] ?(?=\d)/gu, ' $'],
  [/🏁(?![^\n:]{0,16}:(?!\d))/gu, '|終點:'],
  [/(?<=[→去到]) ?[✈🛫](?= ?(?:$|[\d$]))/gmu, '機場'],
];

/** Half-width text with single spaces, `→` for every arrow and `|` for every other emoji. */
export function normalizeMessage(text: string): string {
  const plain = text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(UNUSABLE, ' ')
    .replace(/︰/g, ':')
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(URL, '|')
    .replace(STRUCK_THROUGH, '|')
    .replace(/[*_`]/g, '')
    .replace(/[‐-―−─]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/〜/g, '~')
    .replace(/[\\⁄]/g, '/')
    .replace(/∶/g, ':')
    .replace(ARROW, '→');
  return EMOJI_WORDS.reduce((result, [emoji, word]) => result.replace(emoji, () => word), plain)
    .replace(EMOJI, '|')
    .replace(/ +/g, ' ')
    .replace(/^ | $/gm, '');
}
