export interface HomeLayout {
  /** False puts the overlay chart below the status card, where it would otherwise hide the road. */
  isOverlayOnScene: boolean;
  /** The scene keeps this height while the card's text changes, and the card covers any excess. */
  sceneHeight: number;
  /** Sky cut off the top of the scene, which lifts the road clear of the overlay chart. */
  skyCropHeight: number;
}

/** The status card with its shortest text, and the margin below it. */
const CARD_HEIGHT = 216;
const AIR_MINUS_CARD_HEIGHT = 256;

/** The title, the step label and one row of chips. */
const HEADER_HEIGHT = 120;
const OVERLAY_HEIGHT = 164;
const MIN_VISIBLE_ROAD_HEIGHT = 60;
const SKY_CROP_RATIO = 0.16;

export function getHomeLayout(screen: {
  viewportHeight: number;
  topInset: number;
  fontScale: number;
  airMinus: boolean;
}): HomeLayout {
  const { viewportHeight, topInset, fontScale, airMinus } = screen;
  const cardHeight = (airMinus ? AIR_MINUS_CARD_HEIGHT : CARD_HEIGHT) * fontScale;
  const sceneHeight = Math.max(Math.round(viewportHeight - cardHeight), 0);
  const freeHeight = sceneHeight - topInset - (HEADER_HEIGHT + OVERLAY_HEIGHT) * fontScale;
  const isOverlayOnScene = freeHeight >= MIN_VISIBLE_ROAD_HEIGHT;
  return {
    isOverlayOnScene,
    sceneHeight,
    skyCropHeight: isOverlayOnScene ? Math.round(sceneHeight * SKY_CROP_RATIO) : 0,
  };
}
