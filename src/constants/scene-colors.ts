import type { LightSource } from '@/domain/scene';
import type { SkyType } from '@/domain/scene-sky';
import type { LightPhase } from '@/domain/sun';

export interface SkyPalette {
  zenith: string;
  middle: string;
  horizon: string;
  /** Opacity at which `zenith` over pure white has a contrast of 4.5:1 with white text. */
  scrimOpacity: number;
}

export const SKY_PALETTES: Record<LightPhase, Record<SkyType, SkyPalette>> = {
  day: {
    clear: { zenith: '#0C346E', middle: '#3F8FE6', horizon: '#C9E2F6', scrimOpacity: 0.67 },
    overcast: { zenith: '#253144', middle: '#8C99AB', horizon: '#C6CFD9', scrimOpacity: 0.67 },
    storm: { zenith: '#16243C', middle: '#435674', horizon: '#C9C8BA', scrimOpacity: 0.63 },
    fog: { zenith: '#36414F', middle: '#929CA8', horizon: '#BAC2CA', scrimOpacity: 0.73 },
  },
  twilight: {
    clear: { zenith: '#1B2566', middle: '#8478BE', horizon: '#FFBC86', scrimOpacity: 0.65 },
    overcast: { zenith: '#1A2038', middle: '#575C7C', horizon: '#938CA0', scrimOpacity: 0.63 },
    storm: { zenith: '#171B3A', middle: '#40406C', horizon: '#C9917C', scrimOpacity: 0.62 },
    fog: { zenith: '#1D233A', middle: '#575D78', horizon: '#6A7088', scrimOpacity: 0.64 },
  },
  night: {
    clear: { zenith: '#060D30', middle: '#1C3278', horizon: '#3D5696', scrimOpacity: 0.58 },
    overcast: { zenith: '#070C1E', middle: '#202B4A', horizon: '#384870', scrimOpacity: 0.58 },
    storm: { zenith: '#05091C', middle: '#121B3A', horizon: '#384870', scrimOpacity: 0.58 },
    fog: { zenith: '#0A1024', middle: '#2B3656', horizon: '#36436A', scrimOpacity: 0.59 },
  },
};

/** Color stops of the radial gradient that draws each light source and its halo. */
export const LIGHT_SOURCE_STOPS: Record<LightSource, string> = {
  highSun: '#FFFFFF 6%, #FFFDF0C8 8%, #FFFAE670 15%, #FFFFFF2C 36%, #FFFFFF00 90%',
  lowSun: '#FFFEF0 5.5%, #FFF0B8F0 7%, #FFDA8CB4 18%, #FFB47858 46%, #FFA07800 100%',
  afterglow: '#FFE2A0 0%, #FFC080C0 30%, #FF947850 62%, #FF947800 100%',
  moon: '#DCE6FF90 5%, #B4C8FF48 13%, #96AFF020 36%, #96AFF000 85%',
};

/** Darkens a thumbnail everywhere except in the headlights. */
export const THUMBNAIL_NIGHT_GRADIENT =
  'radial-gradient(ellipse farthest-side at 50% 80%, #0A184420 35%, #0A184468 75%, #061034B8 100%)';
