import { fragment, HAN, pattern } from './patterns';
import { ADDRESS_NUMBER } from './scanner';

const AIRPORT_NAME = fragment`
  機場(?!快[線綫])|赤[鱲臘]角|客運大樓|[接抵][機港]大堂|
  \b(?:airport(?! express)|hkia|hkg|apt|t[12]|terminal [12${ADDRESS_NUMBER}]|
  arrivals? hall)(?![a-z\d])`;

/** Districts and landmarks. Other places are recognised by `PLACE_SUFFIX`. */
export const PLACE_NAME = fragment`
  ${AIRPORT_NAME}|香港|港島|九龍|新界|大嶼山|[中上西]環|金鐘|灣仔|銅鑼灣|天后|炮台山|北角|鰂魚涌|太古|
  西灣河|筲箕灣|杏花邨|柴灣|小西灣|西營盤|堅尼地城|薄扶林|數碼港|黃竹坑|鴨脷洲|海怡|淺水灣|赤柱|石澳|
  山頂|半山|跑馬地|大坑|蘭桂坊|尖沙[咀嘴]|尖[東咀]|佐敦|油麻地|旺角|太子|大角[咀嘴]|奧運|深水埗|
  長沙灣|荔枝角|美孚|南昌|石硤尾|何文田|紅磡|黃埔|土瓜灣|啟德|新蒲崗|樂富|黃大仙|慈雲山|鑽石山|彩虹|
  牛頭角|觀塘|秀茂坪|藍田|油塘|西九|柯士甸|將軍澳|調景嶺|坑口|寶琳|康城|西貢|清水灣|沙田|大圍|火炭|
  石門|馬鞍山|烏溪沙|大埔|太和|粉嶺|上水|沙頭角|元朗|錦田|八鄉|天水圍|洪水橋|屯門|兆康|深井|荃灣|
  葵[涌芳興]|荔景|青衣|馬灣|東涌|欣澳|愉景灣|大澳|梅窩|昂坪|迪[士斯]尼|海洋公園|羅湖|落馬洲|皇[崗岗]|
  蓮塘|香園圍|福田|深圳|廣州|珠海|澳門|港珠澳|高鐵|會展|亞博|紅館|科學園|黃金海岸|圓方|[港中科理浸城]大|
  瑪麗|威爾斯|半島|四季|君悅|麗晶|文華|香格里拉|
  \b(?:hong kong|kowloon|lantau|central|admiralty|(?:sheung|chai|tsuen|sai|ma|to kwa|shau kei|
  cheung sha) wan|
    wan ?chai|tin hau|tai ?koo|sai ying pun|pok ?fu ?lam|cyberport|aberdeen|stanley|shek o|peak|
    mid[ -]?levels|wong chuk hang|ap lei chau|lan kwai fong|soho|tsim sha tsui|jordan|yau ma tei|
    mong ?kok|prince edward|olympic|sham shui po|lai chi kok|mei foo|ho man tin|hung hom|whampoa|
    kai tak|wong tai sin|(?:kwun|yau) tong|lam tin|tseung kwan o|hang hau|sai kung|sha ?tin|
    fo tan|
    tai (?:wai|po|o|tam|hang|kok tsui)|ma on shan|fanling|sheung shui|yuen long|tin shui wai|
    tuen mun|
    kwai (?:chung|fong)|tsing yi|tung chung|mui wo|ngong ping|disney(?:land)?|lo wu|lok ma chau|
    shenzhen|macau|hzmb|tst|cwb|tko|lkf|ifc|icc|k11|hkcec|hku|cuhk|hkust|elements|peninsula|
    mandarin oriental|four seasons|hyatt|sheraton|marriott|shangri-?la|ritz|rosewood|conrad|regal|
    novotel|langham|cordis|holiday inn)\b`;

const PLACE_SUFFIX = fragment`
  (?:${HAN}|[a-z\d${ADDRESS_NUMBER}] ?)(?:
    [道街路里徑巷坊邨村苑園城灣角山站場廈樓閣臺台軒庭居峰峯座期號館院寺廟島洲圍塘涌嶺灘岸橋店匯滙]|
    中心|碼頭|大學|[中小]學|學校|山莊|會所|大堂|總部|出口|[正後]門|關口|教堂)|
  \b(?:road|rd|street|st|avenue|ave|lane|drive|path|terrace|\w{3,9}way|hotel|inn|resort|station|mtr|
    terminal|pier|port|bridge|hospital|university|school|college|towers?|plaza|cent(?:re|er)|
    building|house|court|mansions?|gardens?|estate|villas?|residences?|heights|park|bay|beach|point|
    hill|valley|island|town|city|place|square|mall|market|club|stadium|museum|expo|harbour|coast|
    village|racecourse)\b`;

const KNOWN_PLACE = pattern`${PLACE_NAME}|${PLACE_SUFFIX}`;
const PLACE_END = pattern`(?:${PLACE_NAME}|${PLACE_SUFFIX}|\d)$`;
const AIRPORT = pattern`${AIRPORT_NAME}`;

export function isKnownPlace(foldedText: string): boolean {
  return KNOWN_PLACE.test(foldedText);
}

/** False where unknown words follow the place, which may not be part of its name. */
export function endsLikePlace(foldedText: string): boolean {
  return PLACE_END.test(foldedText);
}

export function isAirport(foldedText: string): boolean {
  return AIRPORT.test(foldedText);
}
