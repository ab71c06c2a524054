/** Colors of what Home draws over the scene. They are the same in both schemes. */
export const OVERLAY_COLORS = {
  text: '#FFFFFF',
  selectedText: '#1A1A1A',
  /** Behind the chart where there is no scene, and behind the scene when it is pulled down. */
  backdrop: '#16213A',
  /** Keeps `text` at 4.5:1 over white snow. */
  chipFill: '#0B1224A3',
  chipOutline: '#FFFFFF66',
  freezingLine: '#FFFFFFB3',
  dayLine: '#FFFFFF29',
  selectionFill: '#FFFFFF24',
  selectionOutline: '#FFFFFFD9',
} as const;

/** Reaches 4.5:1 for `text` over white snow after OVERLAY_FADE_HEIGHT. */
export const OVERLAY_SCRIM =
  'linear-gradient(#0B122400 0px, #0B12241F 10px, #0B122470 24px, #0B1224A3 36px, #0B1224D9 100%)';

export const OVERLAY_FADE_HEIGHT = 30;
