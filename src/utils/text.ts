/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

/** Trims `text` and replaces each run of white space or control characters with one space. */
export function normalizeSpaces(text: string): string {
  return text.replaceAll(/[\p{Z}\p{Cc}]+/gu, ' ').trim();
}

/** Counts code points, as the server does for its length limits. */
export function countCharacters(text: string): number {
  return text.match(/./gsu)?.length ?? 0;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll(/\p{M}/gu, '')
    .replaceAll(/[æđıłøß]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Ignores case and diacritics. */
export function containsText(text: string, query: string): boolean {
  return foldText(text).includes(foldText(query));
}
