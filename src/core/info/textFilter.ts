import type { Bilingual } from '../contract/bilingual';

type SearchableText = Bilingual | string | null | undefined;

/** Ignores case, character width, spaces and punctuation, so that `wanchai` finds `Wan Chai`. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ .,'’()\-–、。]/g, '');
}

/** Returns a filter that keeps the items whose texts, in either language, have every query word. */
export function createTextFilter<Item extends object>(
  getTexts: (item: Item) => SearchableText[],
): <Match extends Item>(items: readonly Match[], query: string) => readonly Match[] {
  const searchTexts = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let searchText = searchTexts.get(item);
    if (searchText === undefined) {
      const texts = getTexts(item).flatMap((text) =>
        typeof text === 'string' ? text : [text?.zh, text?.en],
      );
      searchText = normalizeText(texts.join('\n'));
      searchTexts.set(item, searchText);
    }
    return searchText;
  }

  return (items, query) => {
    const words = query.split(/\s+/).map(normalizeText).filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((item) => words.every((word) => getSearchText(item).includes(word)));
  };
}
