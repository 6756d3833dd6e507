/** Each pair is a Simplified or variant character, then the form that the patterns use. */
const VARIANT_PAIRS = `
  点點 时時 间間 号號 后後 听聽 聼聽 礼禮 週周 个個 这這 两兩 钟鐘 昼晝 机機 场場 飞飛 达達 从從 发發
  车車 电電 话話 联聯 络絡 系係 繫係 费費 价價 钱錢 块塊 币幣 额額 总總 计計 资資 订訂 单單 备備
  注註 数數 处處 终終 称稱 预預 约約 请請 谢謝 师師 帮幫 吗嗎 们們 来來 烦煩 问問 辆輛 务務 儿兒
  码碼 编編 头頭 楼樓 厦廈 园園 湾灣 龙龍 门門 东東 区區 岛島 馆館 广廣 际際 铁鐵 乐樂 学學 医醫
  环環 观觀 埗埔 围圍 军軍 贡貢 马馬 蓝藍 黄黃 红紅 铜銅 锣鑼 鲗鰂 鱼魚 湧涌 坚堅 营營 盘盤 岭嶺
  罗羅 莲蓮 宝寶 启啟 钻鑽 长長 调調 浅淺 鸭鴨 顶頂 运運 会會 华華 丽麗 关關 桥橋 径徑 阁閣 轩軒
  陈陳 张張 刘劉 杨楊 赵趙 吴吳 孙孫 郑鄭 冯馮 邓鄧 许許 韩韓 萧蕭 叶葉 苏蘇 卢盧 蒋蔣 谭譚 陆陸
  吕呂 赖賴 邝鄺 欧歐 阳陽 汤湯 温溫 顾顧 贾賈 邹鄒 严嚴 经經 凌淩 现現 给給 还還 没沒 贴貼 表錶
  圣聖 诞誕 节節 产產 举舉 载載 闸閘 线線 层層 栋棟 转轉 为為 该該 亚亞 湿濕 离離 实實 报報 户戶`;

const CANONICAL_CHARACTERS = new Map(
  VARIANT_PAIRS.trim()
    .split(/\s+/)
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

/** Maps variant characters one to one, so an index into the result is an index into `text`. */
export function foldVariants(text: string): string {
  return text.replace(/[一-鿿]/g, (character) => CANONICAL_CHARACTERS.get(character) ?? character);
}

/** A template tag for regular expression source. Line breaks and indentation are dropped. */
export function fragment(template: TemplateStringsArray, ...parts: string[]): string {
  return `(?:${foldVariants(String.raw(template, ...parts)).replace(/\n */g, '')})`;
}

/** A template tag for a case-insensitive regular expression over folded text. */
export function pattern(template: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(fragment(template, ...parts), 'i');
}

/** Each pattern's global copy is compiled once. */
const globalPatterns = new WeakMap<RegExp, RegExp>();

/** Every match of `linePattern`, with `^` and `$` matching at each line. */
export function findAllMatches(linePattern: RegExp, text: string): RegExpExecArray[] {
  const globalPattern =
    globalPatterns.get(linePattern) ?? new RegExp(linePattern.source, `${linePattern.flags}gm`);
  globalPatterns.set(linePattern, globalPattern);

  const matches: RegExpExecArray[] = [];
  for (let match = globalPattern.exec(text); match; match = globalPattern.exec(text)) {
    matches.push(match);
    if (match[0] === '') globalPattern.lastIndex += 1;
  }
  return matches;
}

/** Alternatives of which each is captured in a group named by its key. */
export function joinNamedGroups(fragments: Record<string, string>): string {
  const groups = Object.entries(fragments).map(([name, source]) => `(?<${name}>${source})`);
  return `(?:${groups.join('|')})`;
}

/** The key of the `joinNamedGroups` alternative that matched. */
export function findMatchedGroup<Key extends string>(
  fragments: Record<Key, string>,
  groups: Partial<Record<string, string>>,
): Key | null {
  return (Object.keys(fragments) as Key[]).find((key) => groups[key] !== undefined) ?? null;
}

export const HAN = fragment`[\u3400-\u9fff]`;
