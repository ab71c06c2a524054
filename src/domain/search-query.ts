import { countCharacters, normalizeSpaces } from '@/utils/text';

const MAX_QUERY_LENGTH = 100;

interface ParsedQuery {
  /** Null if the text is blank or refused. */
  query: string | null;
  /** Why the text is refused, written for the user. */
  message?: string;
}

/** Refuses long text instead of truncating it, which could change pasted coordinates. */
export function parseSearchQuery(text: string): ParsedQuery {
  const query = normalizeSpaces(text);
  const characterCount = countCharacters(query);
  if (characterCount <= MAX_QUERY_LENGTH) return { query: query === '' ? null : query };
  return {
    query: null,
    message: `A search can have at most ${MAX_QUERY_LENGTH} characters. This one has ${characterCount}.`,
  };
}
