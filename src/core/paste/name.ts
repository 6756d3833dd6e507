import { MAX_NAME_LENGTH } from '../contract/fields';
import { containsProse, ENGLISH_STOP_WORD } from './fillers';
import { consumeSectionTexts, type Section } from './labels';
import { foldVariants, fragment, HAN, pattern } from './patterns';
import { isKnownPlace, PLACE_NAME } from './places';
import { chooseFirst, getOnlyValue, NOT_FOUND, type Reading } from './reading';
import { ANY_MASK, MASKS, type Scanner, type Token } from './scanner';

const SURNAME = fragment`
  歐陽|司徒|司馬|上官|(?<!金)鐘|(?<![沙藍文])田|
  [陳李張黃何林王吳劉梁楊蔡鄭葉曾謝鄧郭羅周馮許蘇盧胡朱潘黎譚蕭鍾余麥莫袁高馬趙徐孫江廖方杜]|
  [伍姚彭陸呂賴鄺歐區湯溫顧賈鄒嚴韓蔣唐宋沈石關甘文洪邱丘施程傅范魏薛丁任姜崔侯邵孟秦白金夏]|
  [錢董汪戴龔熊毛郝萬尹易武孔倪殷雷龍康岑簡阮黎駱游容翁莊柯凌司巫霍連卓古辛童聶韋詹於于肖曹錡]`;
const TITLE = fragment`
  先生|小姐|女士|太太|姑娘|醫生|老師|同學|經理|老闆|教授|律師|校長|婆婆|伯伯?| ?sir\b|
  生(?![活產果日態意])|太(?![古子平和陽空原安湖])|總(?![站部共統])`;
const WORD_START = fragment`(?<!${HAN})|(?<=[接係是叫搵客])`;
const NAME_END = fragment`
  (?=$|[,.;|()/。]| ?${ANY_MASK}| ?${HAN}| [-(|/]| (?:from|at|on|and|tel|x)\b)`;
const NAME_WORD = fragment`(?!${ENGLISH_STOP_WORD}|${PLACE_NAME})[a-zÀ-ÿ][a-zÀ-ÿ'-]{0,20}`;

const CHINESE_TITLED = pattern`
  ${WORD_START}(?!${PLACE_NAME})${SURNAME}(?:(?![接送去到同])${HAN}){1,2}(?:先生|小姐|女士)|
  ${SURNAME}${TITLE}|${WORD_START}${SURNAME}[姐哥叔姨](?!${HAN})|\b[a-z]{2,12} ?(?:先生|小姐)`;
/** Words after the first belong to the name only if it clearly ends: "Mr Chan Jordan to ...". */
const ENGLISH_TITLED = pattern`
  \b(?:mr (?:and|&) )?(?:mrs?|ms|miss|mdm|madam|dr|prof)(?:\. ?| )(?!to |from |at )
  [a-zÀ-ÿ][a-zÀ-ÿ'-]{0,20}(?:(?: ${NAME_WORD}){1,3}${NAME_END})?`;
const CHINESE_INTRODUCED = pattern`
  (?:舉牌寫?|我叫|我係|我是|乘客|客人|聯[絡係]人|(?:我|客人?|小)?(?=姓)) ?
  (?<name>姓${SURNAME}|(?:阿|${SURNAME})${HAN}{1,2}(?!${HAN})|
  ${NAME_WORD}(?: ${NAME_WORD})?${NAME_END})`;
const ENGLISH_INTRODUCED = pattern`
  \b(?:(?:my )?name(?: is|'s)?|this is|i am|i'm|it's|under(?: the name)?|passenger|guest|
  contact|ask for|
    (?:regards|thanks|thank you|cheers)[,!.]?)
  \s(?<name>${NAME_WORD}(?: ${NAME_WORD}){0,2})(?:${NAME_END}| here)`;

const UNTITLED_NAME = fragment`
  (?:阿|${SURNAME})${HAN}{1,2}|阿[a-z]{2,10}|${HAN}[哥姐叔姨]|
  ${NAME_WORD}(?: ${NAME_WORD}){0,2}`;
const STANDALONE_NAME = pattern`
  (?:(?<=(?:^|[,.;|(/。!?-]|${ANY_MASK}) ?|${HAN} )|(?<= )(?=阿))
  (?:${UNTITLED_NAME})(?=$| ?[,.;|()/。]| ?${ANY_MASK})`;
const PHONE_AFTER = pattern`^(?:[ ,:(|/-]|${MASKS.other})*${MASKS.phone}`;
const PHONE_BEFORE = pattern`${MASKS.phone}[ ,(|/-]*$`;

const GREETING_BEFORE = pattern`(?:\b(?:hi|hello|hey|dear|morning) |^(?:[你您]好|早晨|唔該))$`;
const GREETING_AFTER = pattern`^[ ,]?(?:[你您]好|早晨)`;

/** "Hi Mr Cheung" and 張生你好 name the driver. */
function isAddressee({ before, after }: Token): boolean {
  return GREETING_BEFORE.test(before) || GREETING_AFTER.test(after);
}

function isPlausibleName(text: string): boolean {
  return text.length > 1 && !isKnownPlace(text) && !containsProse(text);
}

/** The name that has a label, a title or an introduction. */
export function readName(scanner: Scanner, sections: Section[]): Reading<string> {
  const labelled = consumeSectionTexts(scanner, sections, 'name').filter(
    (name) => name.length <= MAX_NAME_LENGTH && !/\d/.test(name),
  );
  const titled = [CHINESE_TITLED, ENGLISH_TITLED].flatMap((namePattern) =>
    scanner
      .discard(namePattern)
      .filter((token) => !isAddressee(token))
      .map(({ source }) => source),
  );
  const introduced = [CHINESE_INTRODUCED, ENGLISH_INTRODUCED].flatMap((namePattern) =>
    scanner.consume(namePattern, ({ source, groups: { name = '' } }) =>
      isPlausibleName(name) && !/^[a-z]/.test(name)
        ? source.slice(-name.length).replace(/^姓/, '')
        : null,
    ),
  );
  return chooseFirst([labelled, titled, introduced].find((names) => names.length > 0) ?? []);
}

/** A name-like word beside the phone number, or a signature. Call it after `maskFillers`. */
export function guessName(scanner: Scanner): Reading<string> {
  const names = scanner.consume(STANDALONE_NAME, ({ source, before, after, end }) => {
    const isLast = end === scanner.getText().trimEnd().length;
    const isSignature =
      isLast && (/^[A-Z][a-z]/.test(source) ? /[.?!] $/.test(before) : source.startsWith('阿'));
    const isBesidePhone = PHONE_AFTER.test(after) || PHONE_BEFORE.test(before);
    const isDestination = /[去到至往返] $/.test(before);
    const isName = isPlausibleName(foldVariants(source)) && !/^[a-z]|^[A-Z]{2,4}$/.test(source);
    return (isBesidePhone || isSignature) && isName && !isDestination ? source : null;
  });
  const value = getOnlyValue(names);
  return value === null ? NOT_FOUND : { value, isDoubtful: true };
}
