import { findMatchedGroup, fragment, HAN, joinNamedGroups, pattern } from './patterns';
import { ANY_MASK, type Label, type Scanner, type Span } from './scanner';

const LOCATION = fragment`地點|地址|位置|地方|[點地處位]| (?:location|address|point|place|at|from)`;
const NUMBER = fragment`號碼|編號|號| ?(?:number|no\.?|#)`;
const PICK_UP = fragment`pick[ -]?up|p/?u`;

const LABELS: Record<Label, string> = {
  ignored: fragment`
    (?:下單|落單|訂單|發單|付款|建立|回程|返程|結束)(?:時間|日期)|(?:司機|客服)(?:姓名|電話|熱線)?|
    (?:訂單|確認|參考|預[訂約]|車牌)${NUMBER}|單號|車牌|車型|車種|(?:乘客|乘車)?人數|行李(?:數量?)?|
    付款(?:方式|方法)?|訂金|按金|佣金|隧道費|附加費|房號|房間|微信|途經|中途站?|回程|
    (?:booking|order|confirmation) (?:id|ref|reference|number|no\.?)|ref|booked(?: on| at)?|
    order (?:date|time)|driver(?: name| phone| tel)?|plate|vehicle|car|pax|passengers|
    (?:no\.?|number) of \w{1,12}|luggage|bags|payment|deposit|room(?: no\.?)?|via|fps|payme|wechat|
    return(?: date| time| trip)?`,
  remark: fragment`備註|其他|特別要求|要求|註|remarks?|notes?|ps`,
  arrivalTime: fragment`
    (?:航班|預計)?(?:抵達|到達|抵港|到港|降落|落地|落機)時間|eta|
    (?:flight )?(?:arrival|landing)(?: time)?`,
  departureTime: fragment`(?:航班)?起飛(?:時間)?|etd|(?:flight )?departure(?: time)?`,
  date: fragment`(?:用車|上車|出發|預約|接送|[接送]機|服務)?日期|(?:${PICK_UP} |service |arrival )?date`,
  time: fragment`
    (?:日期[及/]?|用車|上車|出發|預約|接[送客載]|[接送]機|服務|開始)?時間|when|
    (?:${PICK_UP} )?(?:date ?(?:/|&|and)? ?)?time`,
  flight: fragment`(?:航班|班機|航機)(?:${NUMBER}|資料|時間)?|flight(?:${NUMBER}| time)?|flt`,
  phone: fragment`
    (?:聯[絡係]人?|乘客|客人)?(?:電話|手機|手提)${NUMBER}?|聯[絡係](?:方式|方法)|
    (?:contact )?(?:phone|tel|telephone|mobile|mob|whatsapp)${NUMBER}?|contact${NUMBER}`,
  name: fragment`
    (?:乘客|客人|客戶|聯[絡係]人?|乘車人|貴賓)(?:姓名|名稱)?|姓名|名字|稱呼|客名?|
    (?:lead )?(?:passenger|guest|customer|client|contact)(?: name| person)?|(?:pax )?name`,
  price: fragment`
    車[費資錢]|價[錢格]?|收費|費用|金額|一口價|報價|總[價額數]|
    (?:total )?(?:price|fare|fee|cost|amount)|total|rate|quote`,
  pickup: fragment`
    (?:上車|上客|出發|起[點始]?|接[送客載人]?|上)${LOCATION}?|由|從|地址|地點|
    ${PICK_UP}${LOCATION}?|from|origin|start|address|location`,
  dropoff: fragment`
    (?:[落下][車客]?|目的|終|送[達往到]?|到達)${LOCATION}?|前往|[去到至往]|
    drop(?:[ -]?off)?${LOCATION}?|destination|dest|d/?o|to`,
};

const LABEL_WORD = joinNamedGroups(LABELS);
/** The second half of a bilingual label such as `日期 Date` or `Pickup (上車)`. */
const TRANSLATION = fragment` ?[/(]? ?(?:${Object.values(LABELS).join('|')})\)?`;
const LINE_START = fragment`(?<=(?:^|${ANY_MASK})[-| ]{0,4})`;
const WORD_START = fragment`(?<![a-z]|${HAN})`;

const PUNCTUATED_LABEL = pattern`
  (?:^\d[.)、] ?)?[【[]?${WORD_START}${LABEL_WORD}${TRANSLATION}?(?: ?[:=]|[】\]]:?) ?`;
/** Without a colon, only a Chinese word of two characters or more at a line's start is a label. */
const BARE_LABEL = pattern`
  ${LINE_START}(?=${HAN}{2}|[a-z -]{2,20} - )${LABEL_WORD}(?: - |(?<=${HAN}) )`;

/** A label inside a sentence, as in 上車地點係旺角 or "the pickup address is Mong Kok". */
const SENTENCE_LABEL = pattern`
  (?:\b(?:the|my|our) )?${WORD_START}${LABEL_WORD}
  (?<=地[點址]|位置|目的地|[起終]點|location|address|point|destination)(?<copula>[係是為喺在]{1,2}| is) ?`;
/** A label alone on its line has its value on the next. */
const LINE_VALUE = /^\n?.*/;
const CLAUSE_VALUE = /^(?:(?![,;。去→]|\. | and | to ).)*/;

const TIME_CHANGE = /(?:改|change).{0,8}[\d點点]/i;

export interface Section extends Span {
  label: Label;
}

/** Finds the values of a labelled form, tags them in `scanner` and masks the labels. */
export function readSections(scanner: Scanner): Section[] {
  const labels = scanner.discard(PUNCTUATED_LABEL);
  const isForm = labels.length + scanner.find(BARE_LABEL).length > 1;
  if (isForm) labels.push(...scanner.discard(BARE_LABEL));
  labels.push(...scanner.discard(SENTENCE_LABEL));
  labels.sort((left, right) => left.start - right.start);
  const text = scanner.getText();

  const sections = labels.map(({ end, groups }, index): Section => {
    const remainder = text.slice(end, labels[index + 1]?.start);
    const label = findMatchedGroup(LABELS, groups) ?? 'ignored';
    const valuePattern = groups.copula ? CLAUSE_VALUE : LINE_VALUE;
    const valueLength = valuePattern.exec(remainder)?.[0].length ?? 0;
    return { label, start: end, end: end + valueLength };
  });
  for (const section of sections) scanner.setLabel(section, section.label);
  maskSections(scanner, sections, 'ignored');
  return sections;
}

/** Leaves a remark that changes the time, so that the two times are seen to differ. */
export function maskRemarks(scanner: Scanner, sections: Section[]): void {
  const unchanged = sections.filter((section) => !TIME_CHANGE.test(scanner.getSource(section)));
  maskSections(scanner, unchanged, 'remark');
}

function maskSections(scanner: Scanner, sections: Section[], label: Label): void {
  scanner.maskSpans(sections.filter((section) => section.label === label));
}

const UNMASKED_RUN = new RegExp(fragment`(?:(?!${ANY_MASK})[^|\n])+`, 'g');
const EDGE_PUNCTUATION = /^[ ,.;/)。、@-]{1,8}(?:(?:at|from) )?|[ ,.;/(。、!-]{1,8}$/g;
const PLACEHOLDER = pattern`
  ^(?:[\W_]{0,8}(?<!${HAN})|n/?a|nil|none|tb[acd]|at|on|待定|未定|待確認|未知|[無无冇])$`;

/** The first unread text under each `label`, as written. Masks those sections. */
export function consumeSectionTexts(scanner: Scanner, sections: Section[], label: Label): string[] {
  const text = scanner.getText();
  const values = sections
    .filter((section) => section.label === label)
    .flatMap(({ start, end }) =>
      Array.from(text.slice(start, end).matchAll(UNMASKED_RUN), (run) =>
        scanner
          .getSource({ start: start + run.index, end: start + run.index + run[0].length })
          .replace(EDGE_PUNCTUATION, ''),
      )
        .filter((value) => !PLACEHOLDER.test(value))
        .slice(0, 1),
    );
  maskSections(scanner, sections, label);
  return values;
}
