import { estimateTextWidth } from './estimateTextWidth';

export interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
  minFontSize: number;
}

interface FittedText {
  lines: string[];
  fontSize: number;
}

export const LINE_HEIGHT_RATIO = 1.16;

const FONT_SIZE_STEP = 0.5;
const ELLIPSIS = '…';

// Japanese and Chinese have no spaces. Their unit is a katakana word or up to four ideographs,
// with the hiragana and punctuation that follow. Other words end at a space or a hyphen.
const WORD_PATTERN =
  /(?:(?:[ァ-ヺー]+|[一-鿿々]{1,4}|[ぁ-ゖ])[ぁ-ゖ]{0,4}[、。・」』）！？，：]*|[^ ぁ-ヺ一-鿿-]+-*|\S) ?/g;

function wrapWords(words: readonly string[], maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    if (line !== '' && estimateTextWidth((line + word).trimEnd()) > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += word;
  }
  return line === '' ? lines : [...lines, line.trimEnd()];
}

function truncateLine(line: string, maxWidthEm: number): string {
  const characters = Array.from(line);
  while (characters.length > 0 && estimateTextWidth(characters.join('') + ELLIPSIS) > maxWidthEm) {
    characters.pop();
  }
  return characters.join('').trimEnd() + ELLIPSIS;
}

function getMaxLineCount(box: TextBox, fontSize: number): number {
  return Math.floor(box.height / (fontSize * LINE_HEIGHT_RATIO));
}

function truncateWords(words: readonly string[], box: TextBox): string[] {
  const maxWidthEm = box.width / box.minFontSize;
  const maxLineCount = getMaxLineCount(box, box.minFontSize);
  const lines = wrapWords(words, maxWidthEm);
  return lines.slice(0, maxLineCount).map((line, index) => {
    const precedesDroppedLines = index === maxLineCount - 1 && lines.length > maxLineCount;
    return precedesDroppedLines || estimateTextWidth(line) > maxWidthEm
      ? truncateLine(line, maxWidthEm)
      : line;
  });
}

/**
 * Wraps `text` at the largest font size at which it fits `box` with no word broken. Text that
 * does not fit at `minFontSize` ends with an ellipsis.
 */
export function fitText(text: string, box: TextBox): FittedText {
  const words = text.trim().replace(/\s+/g, ' ').match(WORD_PATTERN) ?? [];
  const maxWordWidthEm = Math.max(0, ...words.map((word) => estimateTextWidth(word.trimEnd())));

  for (let fontSize = box.maxFontSize; fontSize >= box.minFontSize; fontSize -= FONT_SIZE_STEP) {
    if (maxWordWidthEm * fontSize <= box.width) {
      const lines = wrapWords(words, box.width / fontSize);
      if (lines.length <= getMaxLineCount(box, fontSize)) {
        return { lines, fontSize };
      }
    }
  }
  return { lines: truncateWords(words, box), fontSize: box.minFontSize };
}
