import { DAY_MS, formatIsoDate, toWallClock } from '@/core/time';

import { createSeededRandom } from '../../sample/random';
import { buildDocument, buildElement } from './xml';

/** As many as the real lists hold. */
const TOILET_COUNT = 810;
const STAND_COUNT = 518;

const DISTRICTS = [
  { zh: '中西區', en: 'Central and Western', lat: 22.281, lng: 114.152 },
  { zh: '灣仔區', en: 'Wan Chai', lat: 22.274, lng: 114.18 },
  { zh: '東區', en: 'Eastern', lat: 22.28, lng: 114.217 },
  { zh: '南區', en: 'Southern', lat: 22.252, lng: 114.163 },
  { zh: '油尖旺區', en: 'Yau Tsim Mong', lat: 22.311, lng: 114.171 },
  { zh: '深水埗區', en: 'Sham Shui Po', lat: 22.334, lng: 114.159 },
  { zh: '九龍城區', en: 'Kowloon City', lat: 22.324, lng: 114.185 },
  { zh: '黃大仙區', en: 'Wong Tai Sin', lat: 22.341, lng: 114.197 },
  { zh: '觀塘區', en: 'Kwun Tong', lat: 22.316, lng: 114.227 },
  { zh: '葵青區', en: 'Kwai Tsing', lat: 22.362, lng: 114.131 },
  { zh: '荃灣區', en: 'Tsuen Wan', lat: 22.374, lng: 114.116 },
  { zh: '屯門區', en: 'Tuen Mun', lat: 22.394, lng: 113.974 },
  { zh: '元朗區', en: 'Yuen Long', lat: 22.444, lng: 114.028 },
  { zh: '北區', en: 'North', lat: 22.497, lng: 114.134 },
  { zh: '大埔區', en: 'Tai Po', lat: 22.451, lng: 114.165 },
  { zh: '沙田區', en: 'Sha Tin', lat: 22.381, lng: 114.19 },
  { zh: '西貢區', en: 'Sai Kung', lat: 22.316, lng: 114.261 },
  { zh: '離島區', en: 'Islands', lat: 22.284, lng: 113.943 },
];

const SYLLABLES = Object.entries({
  永: 'Wing',
  安: 'On',
  德: 'Tak',
  福: 'Fuk',
  興: 'Hing',
  昌: 'Cheong',
  寶: 'Po',
  康: 'Hong',
  華: 'Wah',
  泰: 'Tai',
});

const STAND_TYPES = [
  ...Array.from({ length: 5 }, () => ({ zh: '市區的士站', en: 'Urban Taxi Stand' })),
  { zh: '過海的士站', en: 'Cross Harbour Taxi Stand' },
  {
    zh: '過海的士站\n（每日晚上十一時至翌日早上六時）',
    en: 'Cross Harbour Taxi Stand\n(2300-0600 daily)',
  },
];
const NEW_TERRITORIES_STAND_TYPES = [
  { zh: '新界的士站', en: 'NT Taxi Stand' },
  { zh: '新界及市區的士站', en: 'Both of Urban and NT Taxi Stand' },
];
const LANTAU_STAND_TYPES = [{ zh: '大嶼山的士站', en: 'Lantau Taxi Stand' }];

type Names = Record<'zh' | 'en', string>;

interface Site {
  id: number;
  street: Names;
  district: Names;
  lat: number;
  lng: number;
}

/** Sites on made-up streets near the districts' centres. */
function generateSites(count: number): Site[] {
  const random = createSeededRandom(count);
  const addJitter = (degrees: number): number =>
    Number((degrees + (random.nextFloat() - 0.5) * 0.014).toFixed(5));
  return Array.from({ length: count }, (_, index) => {
    const district = random.pickOne(DISTRICTS);
    const first = random.pickOne(SYLLABLES);
    const second = random.pickOne(SYLLABLES.filter((syllable) => syllable !== first));
    const street = { zh: `${first[0]}${second[0]}街`, en: `${first[1]} ${second[1]} Street` };
    return {
      id: index + 1,
      street,
      district,
      lat: addJitter(district.lat),
      lng: addJitter(district.lng),
    };
  });
}

export function generateToilets(now: number, language: keyof Names): string {
  const formatPeriod = (format: string, separator: string): string =>
    [-20, 40].map((days) => toWallClock(now + days * DAY_MS).format(format)).join(separator);
  const rows = generateSites(TOILET_COUNT).map(({ id, street, district, lat, lng }) => {
    const isSuspended = id % 23 === 0;
    const houseNumber = (id % 120) + 1;
    const texts = {
      zh: {
        name_c: `${street.zh}公廁`,
        address_c: `${street.zh}${houseNumber}號`,
        openHr_c: '24 小時',
        remarks_c: isSuspended ? `暫停服務日期: ${formatPeriod('YYYY年M月D日', '至')}` : 'N/A',
      },
      en: {
        name_e: `${street.en} Public Toilet`,
        address_e: `${houseNumber} ${street.en}`,
        openHr_e: '24 hours',
        remarks_e: isSuspended ? `Service suspended: ${formatPeriod('D MMM YYYY', ' to ')}` : 'N/A',
      },
    };
    return buildElement('map', {
      mapID: id,
      districtID: district.en,
      map_type: 'toilet',
      map_coordinate: `${lat},${lng}`,
      ...texts[language],
    });
  });
  const codes = DISTRICTS.map(
    (district) => `<CODE ID="${district.en}">${district[language]}</CODE>`,
  );
  return buildDocument('DATA', [
    `<generation_date>${formatIsoDate(now)}</generation_date>`,
    `<districtID_CODE>${codes.join('')}</districtID_CODE>`,
    `<fehd_service_locations>${rows.join('\n')}</fehd_service_locations>`,
  ]);
}

function listStandTypes({ district, lat }: Site): Names[] {
  if (district.en === 'Islands') return LANTAU_STAND_TYPES;
  return lat > 22.385 ? NEW_TERRITORIES_STAND_TYPES : STAND_TYPES;
}

export function generateStands(): string {
  const random = createSeededRandom(1);
  const features = generateSites(STAND_COUNT).map((site) => {
    const type = random.pickOne(listStandTypes(site));
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [site.lng, site.lat] },
      properties: {
        OBJECTID: site.id,
        District_TC: site.district.zh,
        District_EN: site.district.en,
        Location_TC: site.street.zh,
        Location_EN: site.street.en,
        Status_TC: type.zh,
        Status_EN: type.en,
      },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
