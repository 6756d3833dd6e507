import type { Bilingual } from '@/core/contract/bilingual';

const LANGUAGE_MARKERS: [keyof Bilingual, RegExp][] = [
  ['zh', /^(chinese|zh|中文)|(zh|zhhant|zhhk|tc|chi|chinese|中文|中)$/],
  ['en', /^(english|en|英文)|(en|eng|english|英文|英)$/],
];

/** Other names for a field's column, as `simplifyName` gives them. */
const FIELD_ALIASES: Record<string, string[]> = {
  title: ['name', 'station', 'origin', '名稱', '標題', '名'],
  body: ['description', 'address', 'note', 'notes', '內容', '地址', '備註'],
  district: ['地區'],
  lat: ['latitude', '緯度'],
  lng: ['lon', 'long', 'longitude', '經度'],
  hours: ['openinghours', '開放時間'],
  date: ['日期'],
  priceHkd: ['price', 'value', '價格', '價錢'],
  priceMonth: ['month', '月份'],
  brand: ['品牌'],
  flightNos: ['flight', 'flights', 'flightno', '航班'],
  scheduledAt: ['scheduled'],
  estimatedAt: ['estimated'],
  startAt: ['start', 'validfrom', '開始'],
  endAt: ['end', 'validto', '結束'],
  venue: ['場地'],
  venueSeats: ['seats'],
  taxiTypes: ['taxis', 'taxitype'],
  isCrossHarbour: ['crossharbour'],
  isHarbourCrossing: ['harbourcrossing'],
  isMajorRoad: ['majorroad'],
  taxiTollHkd: ['taxitoll', 'toll', 'value'],
  privateCarTollHkd: ['privatecartoll'],
  plannedTaxiCount: ['planned', 'plannedtaxis'],
  fleetType: ['type', 'taxis'],
  phone: ['電話'],
};

export interface Column {
  /** As the file spells it. */
  header: string;
  field: string;
  language?: keyof Bilingual;
}

/** Drops letter case, spacing and punctuation. */
export function simplifyName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** Matches a header such as `Name (English)`, `title_zh` or `Price (HK$)` to one of `fields`. */
export function matchHeader(header: string, fields: string[]): Column | undefined {
  const findField = (name: string): string | undefined =>
    fields.find((field) => field.toLowerCase() === name || FIELD_ALIASES[field]?.includes(name));

  const name = simplifyName(header);
  for (const [language, marker] of LANGUAGE_MARKERS) {
    const field = marker.test(name) ? findField(name.replace(marker, '')) : undefined;
    if (field) return { header, field, language };
  }
  const field = findField(simplifyName(header.replace(/[(（[][^]*/, '')));
  return field === undefined ? undefined : { header, field };
}
