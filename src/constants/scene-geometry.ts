/** A rectangle in stage units. The origin is the center of the horizon, and y points down. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Horizontal position of the sun, the moon and their reflection on the road. */
export const LIGHT_SOURCE_X = 38;

/** Shared by the artwork generator and the components, so that the layers align. */
export const SCENE_FRAMES = {
  stage: { left: -215, top: -320, width: 430, height: 620 },
  sky: { left: -215, top: -320, width: 430, height: 324 },
  clouds: { left: -215, top: -320, width: 640, height: 320 },
  landscape: { left: -215, top: -140, width: 430, height: 310 },
  road: { left: -215, top: 0, width: 430, height: 300 },
  lighting: { left: -215, top: -140, width: 430, height: 440 },
  specular: { left: LIGHT_SOURCE_X - 80, top: 0, width: 160, height: 300 },
  moon: { left: LIGHT_SOURCE_X - 13, top: -93, width: 26, height: 26 },
} as const satisfies Record<string, Frame>;

export const PRECIPITATION_TILE: Frame = { left: 0, top: 0, width: 640, height: 320 };
