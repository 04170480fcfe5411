/** Characters that the monospaced font lacks. They come from a fallback font and count as two columns. */
const WIDE_CHARACTER_PATTERN = /[^\x00-\u052f\u2010-\u2026\u20ac]/;
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

function countFittingCharacters(text: string, columnCount: number): number {
  if (!WIDE_CHARACTER_PATTERN.test(text)) {
    return text.length;
  }
  let usedColumnCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    usedColumnCount += WIDE_CHARACTER_PATTERN.test(text[index]) ? 2 : 1;
    if (usedColumnCount > columnCount) {
      return Math.max(1, index);
    }
  }
  return text.length;
}

/** Returns where the row that begins at `start` ends, for a line that ends at `lineEnd`. */
export function findRowEnd(text: string, start: number, lineEnd: number, columnCount: number): number {
  if ((lineEnd - start) * 2 <= columnCount) {
    return lineEnd;
  }
  const candidateText = text.slice(start, Math.min(lineEnd, start + columnCount));
  const fittingCount = countFittingCharacters(candidateText, columnCount);
  const end = start + fittingCount;
  if (end === lineEnd) {
    return end;
  }
  const wordStart = candidateText.lastIndexOf(' ', fittingCount - 1) + 1;
  if (wordStart > fittingCount / 2) {
    return start + wordStart;
  }
  if (LOW_SURROGATE_PATTERN.test(text[end])) {
    return fittingCount > 1 ? end - 1 : end + 1;
  }
  return end;
}
