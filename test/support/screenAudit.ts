import AxeBuilder from '@axe-core/playwright';

import * as messages from '@/i18n/messages';

const UNTRANSLATED_TEXT = new RegExp(
  String.raw`\b(${Object.keys(messages).join('|')})\.[a-z]\w+|\{\{\w+|\b(undefined|null|NaN|Invalid Date)\b`,
  'g',
);

export async function findAxeFaults({ page }) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/** Message keys, placeholders and missing values that show as text or as a control's name. */
export async function findUntranslatedText({ page }) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  return (text.match(UNTRANSLATED_TEXT) ?? []).map((match) => `untranslated: ${match}`);
}

/** Runs in the page, so it can use nothing from this module. */
async function measureTextFaults() {
  const HORIZONTAL_TOLERANCE_PX = 1;
  // A line's box is taller than its line height by up to this share on either side.
  const VERTICAL_TOLERANCE = 0.2;
  // Longer runs, such as addresses on the web, may have to be split.
  const WORD_OR_FIGURE = /(?<![\w@./])([A-Za-z]{2,14}|\d[\d,.:]*\d)(?![\w@/]|\.\w)/g;

  function getLineBoxes(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  }

  /** Whether `box` crosses the edge of an ancestor that paints a background or clips. */
  function isOverflowing(node, box) {
    let checksX = true;
    let checksY = true;
    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.textOverflow === 'ellipsis') return false;
      checksX &&= !['auto', 'scroll'].includes(style.overflowX);
      checksY &&= !['auto', 'scroll'].includes(style.overflowY);
      if (style.backgroundColor === 'rgba(0, 0, 0, 0)' && style.overflow === 'visible') continue;
      const edges = element.getBoundingClientRect();
      const excessX = Math.max(edges.left - box.left, box.right - edges.right);
      const excessY = Math.max(edges.top - box.top, box.bottom - edges.bottom);
      if (checksX && excessX > HORIZONTAL_TOLERANCE_PX) return true;
      if (checksY && excessY > box.height * VERTICAL_TOLERANCE) return true;
      if (style.position === 'fixed') return false;
    }
    return false;
  }

  await document.fonts.ready;
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility({ opacityProperty: true })) continue;
    const getMatchBoxes = (match) => getLineBoxes(node, match.index, match.index + match[0].length);
    const boxes = [...node.data.matchAll(/\S+/g)].flatMap(getMatchBoxes);
    if (boxes.some((box) => isOverflowing(node, box))) faults.push(`overflow: ${node.data}`);
    for (const match of node.data.matchAll(WORD_OR_FIGURE)) {
      const lineCount = new Set(getMatchBoxes(match).map((box) => box.top)).size;
      if (lineCount > 1) faults.push(`split across lines: ${match[0]}`);
    }
  }
  return faults;
}

/** Text that is clipped or leaves its card, and words or figures that are split across lines. */
export function findTextFaults({ page }) {
  return page.evaluate(measureTextFaults);
}
