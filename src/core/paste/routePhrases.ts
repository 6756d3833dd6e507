import { containsProse } from './fillers';
import { findMatchedGroup, fragment, HAN, joinNamedGroups, pattern } from './patterns';
import { isKnownPlace, PLACE_NAME } from './places';
import { ANY_MASK, type Scanner, type Span } from './scanner';

const SKIPPED = fragment`(?: |${ANY_MASK}){1,48}`;

/** Words that say which end of the trip the place before or after them is. */
const CUES = {
  airportPickup: fragment`接機(?!大堂)|\bairport pick[ -]?up\b`,
  airportDropoff: fragment`送機(?!場)|\bairport drop(?:[ -]?off)?\b`,
  via: fragment`(?:途?經|行)(?= ?[東西紅]隧)|途?經(?= ?${PLACE_NAME})|\bvia\b`,
  boardHere: fragment`(?:樓下|門口)?(?:上[車客]|出發|集合|散場|接(?!機)|等|
    起(?=[ ,去到→]|$|${ANY_MASK})|[落下](?:船|高鐵|火車))|(?<=${HAN})上(?=[ ,]|$)`,
  alightHere: fragment`[落下][車客]|(?<=${HAN})落(?! ${PLACE_NAME})(?=[ ,]|$|${ANY_MASK})`,
  arrow: fragment`→`,
  to: fragment`
    (?:[送車載](?:${ANY_MASK}{1,8})?)?(?:前往|[返回入出落過上]?去到?|到(?!達)|[至往返])|送|
    (?<!日)[入出落過上飛回](?= ?${PLACE_NAME})|
    \bdrop(?:ping)?(?:(?:${SKIPPED}|-)?off)?(?:${SKIPPED}(?:at|in))?\b|\bto\b(?! kwa wan)`,
  from: fragment`
    (?<!自)由|[從喺在於]|[係響住](?=${PLACE_NAME})|@|
    過?嚟|(?:[能過]|(?<!${HAN}))來|來(?=${PLACE_NAME}|接)|
    \b(?:pick(?:ing)?(?:${SKIPPED}|-)?up|collect)(?: in)?\b|\b(?:from|fm|at|outside)\b`,
};

type Cue = keyof typeof CUES;

export interface Phrase extends Span {
  /** The cues on each side, with nothing but punctuation and consumed text between. */
  cueBefore: Cue | null;
  cueAfter: Cue | null;
  isKnown: boolean;
}

const PUNCTUATION = fragment`[\n,;:!?|。、()[\]【】「」"“”…+=]|(?<!\b(?:st|no))\.|/(?!f\b)`;
const DELIMITER = pattern`${joinNamedGroups(CUES)}|${ANY_MASK}+|${PUNCTUATION}`;
const WORD_CHARACTER = pattern`[a-z]{2}|t[12]|k11|${HAN}`;
/** Case-sensitive: "The Peak" keeps its article, and "the airport" does not. */
const LEADING_NOISE = /^[ ~&'-]*(?:(?:and|in|the) )*/;
const TRAILING_NOISE = pattern`(?: (?:and|in|the|an?(?<=[a-z]{3} an)))?[ ~&'$-]{0,8}$|[嘅的] ?$`;
/** A Chinese word, or a run of English words, between spaces. */
const WORD_GROUP = /[^ ]*[\u3400-\u9fff][^ ]*|[^ \u3400-\u9fff]+(?: [^ \u3400-\u9fff]+(?= |$))*/g;
/** MegaBox or YOHO after a district. A person's name has no capital inside a word. */
const BRAND_NAME = /^[A-Za-z]+[A-Z][\w ]*$/;
const MAX_PHRASE_LENGTH = 100;

/** Drops unknown words around a known place, as 急 in `急 旺角`. */
function trimPhrase(text: string, span: Span, cueBefore: Cue | null): Span | null {
  const raw = text.slice(span.start, span.end);
  if (raw.length > MAX_PHRASE_LENGTH || !WORD_CHARACTER.test(raw)) return null;
  const offset = span.start + (LEADING_NOISE.exec(raw)?.[0].length ?? 0);
  const words = Array.from(
    text.slice(offset, span.end).replace(TRAILING_NOISE, '').matchAll(WORD_GROUP),
  );
  const knownWords = words.filter(
    ([word], index) =>
      isKnownPlace(word) || (BRAND_NAME.test(word) && isKnownPlace(words[index - 1]?.[0] ?? '')),
  );
  const nearestWord = cueBefore ? words.slice(0, 1) : words.slice(-1);
  const kept = knownWords.length > 0 ? knownWords : nearestWord;
  const first = kept[0];
  const last = kept[kept.length - 1];
  if (!first || !last) return null;
  return { start: offset + first.index, end: offset + last.index + last[0].length };
}

/** Splits the unread text into possible places, each with the cues beside it. */
export function readPhrases(scanner: Scanner): { phrases: Phrase[]; cues: Cue[] } {
  const text = scanner.getText();
  const phrases: Phrase[] = [];
  const cues: Cue[] = [];
  let cueBefore: Cue | null = null;
  let openPhrase: Phrase | null = null;
  let index = 0;

  const endOfText = { start: text.length, end: text.length, groups: {} };
  for (const delimiter of [...scanner.find(DELIMITER), endOfText]) {
    const span = trimPhrase(text, { start: index, end: delimiter.start }, cueBefore);
    index = delimiter.end;

    if (span) {
      const phraseText = text.slice(span.start, span.end);
      const isKnown = isKnownPlace(phraseText);
      const gap: string = openPhrase ? text.slice(openPhrase.end, span.start + 1) : '';
      if (openPhrase?.isKnown && isKnown && /^, ?\w$/.test(gap)) {
        // "88 Queensway, Admiralty" is one address.
        openPhrase.end = span.end;
      } else if (isKnown || !containsProse(phraseText)) {
        openPhrase = { ...span, cueBefore, cueAfter: null, isKnown };
        phrases.push(openPhrase);
      } else {
        openPhrase = null;
      }
      cueBefore = null;
    }

    const cue = findMatchedGroup(CUES, delimiter.groups);
    if (cue) {
      if (openPhrase) openPhrase.cueAfter = cue;
      cues.push(cue);
      cueBefore = cue;
      openPhrase = null;
    } else if (!openPhrase?.isKnown) {
      // An unknown word is a place only if a cue follows it directly.
      openPhrase = null;
    }
  }
  return { phrases, cues };
}
