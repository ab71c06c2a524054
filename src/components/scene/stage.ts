import { SCENE_FRAMES, type Frame } from '@/constants/scene-geometry';

export interface Size {
  width: number;
  height: number;
}

/** Points per stage unit at which the stage covers `size` without distortion. */
function getStageScale(size: Size): number {
  const { stage } = SCENE_FRAMES;
  return Math.max(size.width / stage.width, size.height / stage.height);
}

/** Positions `frame` in a scene of `size`. The horizon keeps its share of the height. */
export function getFrameStyle(frame: Frame, size: Size): Frame & { position: 'absolute' } {
  const { stage } = SCENE_FRAMES;
  const scale = getStageScale(size);
  const horizonY = (size.height * -stage.top) / stage.height;
  return {
    position: 'absolute',
    left: size.width / 2 + frame.left * scale,
    top: horizonY + frame.top * scale,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}
