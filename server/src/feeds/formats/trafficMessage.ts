import type { Bilingual } from '@/core/contract/bilingual';
import type { InfoItemOf } from '@/core/contract/info';

import { isMajorRoad } from '../lookups/majorRoads';
import { toBilingual, truncateText } from '../parsing/text';

const MAX_TITLE_LENGTH = { zh: 40, en: 100 };
const MAX_SENTENCE_LENGTH = 500;

const ROAD_TYPE =
  'Road|Street|Tunnels?|Highway|Corridor|Bypass|Bridge|Crossing|Flyover|Link|Expressway|Avenue|Drive|Interchange|Viaduct|Underpass|Lane|Path';
const ROAD_SECTION = '(?: (?:East|West|North|South|Central)\\b)?';
const ENGLISH_ROAD = new RegExp(
  `\\b(?!The )((?:[A-Z][\\w'’.-]* (?:[-–] )?){1,7}(?:${ROAD_TYPE})\\b|Queensway)` +
    `${ROAD_SECTION}(?: [-–](?: [A-Z][a-z]+){1,4})?(?: ?\\([^)]{1,40}\\)){0,2}`,
);
/** In `Nathan Road Cross Harbour Tunnel bound`, the direction would pass as part of the road's name. */
const UNBRACKETED_DIRECTION = new RegExp(
  `^([^(]*? (?:${ROAD_TYPE})${ROAD_SECTION}) (?!(?:${ROAD_TYPE}) )((?:[A-Z][\\w'’-]* ){1,5}bound)`,
);
const CHINESE_ROAD =
  /(?:^|，|封閉的)(?!因|較早前)([^，的近]{1,30}?(?:道|路|街|走廊|橋|幹線|段)[東西南北中]?(?:[(（][^)）]{1,20}[)）]){0,2})(?=近|介乎|的|全線|部[份分]|[快中慢]線|現|交通)/;
const ENGLISH_CAUSE = /^(due to|owing to|because of|to facilitate|in response to)[^,]*, /i;
const ENGLISH_LANDMARK = / (near|between) .*/;

const CLOSED_NOW =
  /\b(is|are|been|remains?)( now| still| temporarily| fully)* closed|(現已|仍然?|現正|現時)(暫時|臨時|全線)?封閉|(?<![將會][^，]{0,60})(全線|暫時)封閉/;
const REOPENED =
  /\b(is|are|has|have|been)( now)? (re-?opened|cleared|resumed)|resumed (to )?normal|已(解封|重開|清理|[回恢]復正常)/;
const SOME_LANES = /\blanes?\b|[Pp]art of|slip road|\btube\b|部[份分]|[快中慢]線|支路|管道/;
const ALL_LANES = /\ball (traffic |the )?lanes|both tubes|全線|所有行車線/i;
const PLANNED = /\bwill\b|將/;
const PUBLIC_TRANSPORT =
  /\b(MTR|rail(way)?|trains?|ferry|ferries|trams?|bus|buses)\b|港鐵|鐵路|列車|渡輪|電車|巴士/i;

type TrafficFacts = Pick<InfoItemOf<'traffic'>, 'title' | 'status' | 'closure' | 'isMajorRoad'>;

function splitSentences(text: string | undefined): string[] {
  return (text ?? '')
    .split(/(?<!\b(?:No|Nos|St))\.(?: (?=[A-Z])|$)|[。\n]/m)
    .filter(Boolean)
    .map((sentence) => sentence.trim().slice(0, MAX_SENTENCE_LENGTH));
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Reads the road and its state from a message's wording, as the feeds' status codes give neither.
 * `location` is the road where the feed names it in a field.
 */
export function interpretTrafficMessage(
  message: Bilingual,
  location: Bilingual = {},
): TrafficFacts {
  const [english, chinese] = [splitSentences(message.en), splitSentences(message.zh)];
  const lead = { zh: chinese[0] ?? '', en: (english[0] ?? '').replace(ENGLISH_CAUSE, '') };
  const englishRoadText = lead.en
    .replace(ENGLISH_LANDMARK, '')
    .replace(UNBRACKETED_DIRECTION, '$1 ($2)');
  const road = {
    zh: location.zh ?? CHINESE_ROAD.exec(lead.zh)?.[1],
    en: location.en ?? ENGLISH_ROAD.exec(englishRoadText)?.[0],
  };

  const language = message.en ? 'en' : 'zh';
  const sentences = message.en ? english : chinese;
  const roadName = road[language];
  const isTransportNews = !roadName && PUBLIC_TRANSPORT.test(lead[language]);
  const closedSentence = isTransportNews
    ? undefined
    : sentences.find((sentence) => CLOSED_NOW.test(sentence));

  let status: TrafficFacts['status'] = 'incident';
  let closure: TrafficFacts['closure'] = null;
  if (closedSentence) {
    closure =
      SOME_LANES.test(closedSentence) && !ALL_LANES.test(closedSentence) ? 'partial' : 'full';
  } else if (REOPENED.test(lead[language])) {
    status = 'cleared';
  } else if (isTransportNews || PLANNED.test(lead[language])) {
    status = 'notice';
  }

  return {
    title: toBilingual(
      truncateText((roadName && road.zh) || lead.zh, MAX_TITLE_LENGTH.zh),
      truncateText(road.en ?? capitalize(lead.en), MAX_TITLE_LENGTH.en),
    ),
    status,
    closure,
    isMajorRoad: isMajorRoad(roadName ?? ''),
  };
}
