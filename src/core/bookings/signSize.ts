export const SIGN_LINE_HEIGHT = 1.2;
const MIN_FONT_SIZE = 20;

/** Upper estimates in ems for a bold system face, so that a name errs on the side of fitting. */
function estimateWidth(text: string): number {
  return [...text].reduce((width, character) => {
    if (/[ .,'-]/.test(character)) return width + 0.4;
    if (/[a-ln-vx-z]/.test(character)) return width + 0.66;
    return width + (/[A-LN-VX-Z\d]/.test(character) ? 0.8 : 1.05);
  }, 0);
}

/** The lines that `words` take at `lineWidth` ems, or Infinity if a word would have to break. */
function countLines(words: string[], lineWidth: number): number {
  let lineCount = 1;
  let line = '';
  for (const word of words) {
    if (estimateWidth(word) > lineWidth) return Infinity;
    line = line ? `${line} ${word}` : word;
    if (estimateWidth(line) > lineWidth) {
      lineCount += 1;
      line = word;
    }
  }
  return lineCount;
}

/** The largest font size at which `name` fits a box with no word broken. */
export function fitSignFontSize(name: string, width: number, height: number): number {
  const words = name.split(/\s+/);
  for (let size = Math.floor(height / SIGN_LINE_HEIGHT); size > MIN_FONT_SIZE; size -= 2) {
    if (countLines(words, width / size) * size * SIGN_LINE_HEIGHT <= height) return size;
  }
  return MIN_FONT_SIZE;
}
