import { fragment, HAN, pattern } from './patterns';
import { ANY_MASK, MASKS, type Scanner } from './scanner';

const VEHICLE = fragment`的士(?!站)|[紅綠藍]的|出租車|商務車|私家車|保[姆母]車|車(?![站場公])`;

const COURTESY = fragment`
  唔該[晒曬你]?|唔好意思|不好意思|麻煩[晒你您]?|[多謝感]謝[晒你]?|[你您]好|早晨|請問|請|各位|師[傅兄]|司機(?:大佬|大哥)?|
  可唔可以|得唔得閒?|得閒|有[冇無沒]有?(?:人|空|興趣)?|可以|可否|能否|能不能|方便|收到|好的|[冇沒]問題`;
const REQUEST = fragment`
  (?:想|需?要|幫[我手忙]|同我)?(?:call|book|叫|訂|預[約訂]|約|安排|搵|需?要|用|包|派) ?一?[架部台輛個]? ?${VEHICLE}|
  (?:[我佢你他她][哋地們]?)(?:老闆|老婆|老公|阿?[媽爸]{1,2}|個[仔女客]|朋友|屋企人)?|想問?|需?要|幫[手忙]?|
  預[約訂]單?|安排|確認|記得|準時|大[約概]|預計|左右|然後|之後|跟住|再|直接|改[做為期]?|[急新出放]單|柯打|
  即[時刻]|而家|依家|現在|馬上|[乘搭]客|客人|行程|路線|單程|來回|[紅綠藍]的|的士(?!站)`;
const TRIP_DETAIL = fragment`
  [落下搭坐趕]飛?機(?!場)|落地|降落|起飛|[抵到][港達埗步](?!大堂|層)|[嘅的]?(?:航班|班機|飛機(?!場))|(?<=${ANY_MASK})[嘅的]?機(?![場鐵])|
  (?<=${MASKS.clock} ?)[到飛](?!${HAN})|舉牌|等[埋陣]|返轉頭|收工|飲完?(?:喜?酒|宴)|
  返[工學]|放[工學]|開會|覆診|睇醫生|[出入]院|探病|洗腎|散場|睇(?:戲|騷|演唱會)|食飯|飲茶|拜山|行山|過關|[搭坐趕](?:高鐵|船)|
  包鐘|全包|一口價|(?:[包連]埋?|另加)?(?:隧道|橋)費|包隧道?|[跟照按]?[咪跳打]錶|[跟照按]錶|現金|八達通|轉數快|
  幾多?錢|多少錢|車[費資]|電話|手機|聯[絡係]人?|有?(?:行李|輪椅)`;
const PARTICLE = fragment`[呀啊喇啦嗎呢吖喎㗎嘛吧](?!${HAN})`;

export const ENGLISH_STOP_WORD = fragment`
  \b(?:
  hi|hello|hey|dear|good (?:morning|afternoon|evening|night)|morning|please|pl[sz]|thanks?|thx|
  cheers|
  regards|sorry|ok|okay|yes|(?:i|we|it|you|that)(?:'(?:d|m|ll|re|s))?|me|us|my|our|your|him|her|
  them|
  can|could|would|will|do|are|is|am|be|have|has|like|need(?:s|ed)?|wants?|get|take|bring|send|
  book(?:ing|ed)?|arrange|reserve|confirm(?:ed|ing)?|available|free|possible|go|going|heading|
  then|
  taxi(?! (?:stand|rank))|cab|(?<!cable )car(?! park)|ride|transfer|trip|driver|job|for|with|
  (?<!(?:ma|wing|heng|tai) )on|
  around|about|approx|sharp|by|now|asap|flight|land(?:s|ing)|land|arriv(?:e|es|ing)|eta|etd|
  depart(?:s|ing)?|leav(?:e|es|ing)|cash|meter|fixed|fare|price|hourly|hire|total|how much|
  tel|phone|mobile|call|contact|whatsapp|number|here|there|if|just|also|instead|meet|come|wait|
  fly(?:ing)?|u|
  any(?:one)?|chance|wondering|looking|help|kindly|urgent|payme|fps|alipay(?:hk)?|octopus|
  wechat|(?:train|ferry) (?:gets|arrives)(?: in(?:to)?)?)\b`;

const FILLER = pattern`
  ${ENGLISH_STOP_WORD}(?: an?\b)?|${TRIP_DETAIL}|${COURTESY}|${REQUEST}|${PARTICLE}`;
/** Function words that no place or name contains. */
const PROSE = pattern`
  [唔嘅咗冇係喺啲嘢咁乜咩嗰哪了是很就都先未吗嗎]|下次|時間|^[一-鿿]$|
  \b(?:not|no|see|know|let|was|what|when|where|this|so|but|back|late|later|soon|again|much|
  time)\b(?!\.? ?\d)|
  ^(?:an?|the|and|or|in|of|up|off)$`;

/** Masks greetings, requests and trip details, so that only places and their cues are left. */
export function maskFillers(scanner: Scanner): void {
  scanner.discard(FILLER);
}

export function containsProse(foldedText: string): boolean {
  return PROSE.test(foldedText);
}
