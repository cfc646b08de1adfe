/** Text that a spreadsheet would run as a formula or convert to a number or date, after any apostrophes. */
const CONVERTIBLE_TEXT = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n]|\d[\d\s.,:/%-]*$)/;

/** Adds the apostrophe that marks a cell as text. */
export function escapeSpreadsheetText(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeSpreadsheetText(cell: string): string {
  return cell.startsWith("'") && CONVERTIBLE_TEXT.test(cell) ? cell.slice(1) : cell;
}
