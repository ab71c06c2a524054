import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';

const VARIANTS = ['headline', 'sheetTitle'] as const;

/** The heading font's mean character width over its size, in a phrase and in a wide word. */
const PHRASE_WIDTH_RATIO = 0.5;
const WORD_WIDTH_RATIO = 0.58;

/** Returns the largest heading style in which `text` is expected to fit on one line of `width`. */
export function fitHeadingVariant(text: string, width: number): TextVariant {
  const wordWidths = text.split(' ').map((word) => word.length * WORD_WIDTH_RATIO);
  const maxFontSize = width / Math.max(text.length * PHRASE_WIDTH_RATIO, ...wordWidths);
  return VARIANTS.find((variant) => TYPOGRAPHY[variant].fontSize <= maxFontSize) ?? 'section';
}
