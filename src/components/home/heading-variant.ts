import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';

const VARIANTS = ['headline', 'sheetTitle'] as const;

/** The heading font's mean character width over its size. */
const CHARACTER_WIDTH_RATIO = 0.5;

/** Returns the largest heading style in which `text` is expected to fit on one line of `width`. */
export function fitHeadingVariant(text: string, width: number): TextVariant {
  const maxFontSize = width / (text.length * CHARACTER_WIDTH_RATIO);
  return VARIANTS.find((variant) => TYPOGRAPHY[variant].fontSize <= maxFontSize) ?? 'section';
}
