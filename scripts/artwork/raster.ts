import sharp, { type Sharp } from 'sharp';

import type { Frame } from '../../src/constants/scene-geometry.ts';
import { mixColors, type Color } from './color.ts';
import { clampUnit } from './math.ts';

export interface Point {
  x: number;
  y: number;
}

export interface Pixel {
  color: Color;
  alpha: number;
}

const CHANNEL_COUNT = 4;

/** A floating-point RGBA image that is addressed in stage units. */
export class Raster {
  readonly frame: Frame;
  readonly pixelsPerUnit: number;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly channels: Float32Array;

  constructor(frame: Frame, pixelsPerUnit: number) {
    this.frame = frame;
    this.pixelsPerUnit = pixelsPerUnit;
    this.columnCount = Math.round(frame.width * pixelsPerUnit);
    this.rowCount = Math.round(frame.height * pixelsPerUnit);
    this.channels = new Float32Array(this.columnCount * this.rowCount * CHANNEL_COUNT);
  }

  /** Returns the nearest pixel, which is transparent outside the frame. */
  getPixel(x: number, y: number): Pixel {
    const { channels } = this;
    const offset = this.getOffset(x, y) ?? channels.length;
    return {
      color: [channels[offset] ?? 0, channels[offset + 1] ?? 0, channels[offset + 2] ?? 0],
      alpha: (channels[offset + 3] ?? 0) / 255,
    };
  }

  /** Composites `color` over the nearest pixel. */
  blendPixel(x: number, y: number, color: Color, alpha: number): void {
    const offset = this.getOffset(x, y);
    if (offset === null || alpha <= 0) return;
    const backdrop = this.getPixel(x, y);
    const blendedAlpha = backdrop.alpha + clampUnit(alpha) * (1 - backdrop.alpha);
    const blendedColor = mixColors(backdrop.color, color, alpha / blendedAlpha);
    this.channels[offset] = blendedColor[0];
    this.channels[offset + 1] = blendedColor[1];
    this.channels[offset + 2] = blendedColor[2];
    this.channels[offset + 3] = blendedAlpha * 255;
  }

  /** Composites the result of `shade` over every pixel in `bounds`; null skips the pixel. */
  fill(shade: (x: number, y: number) => Pixel | null, bounds: Frame = this.frame): this {
    const { frame, pixelsPerUnit } = this;
    const firstColumn = Math.floor((bounds.left - frame.left) * pixelsPerUnit);
    const firstRow = Math.floor((bounds.top - frame.top) * pixelsPerUnit);
    const endColumn = Math.min(this.columnCount, firstColumn + bounds.width * pixelsPerUnit + 1);
    const endRow = Math.min(this.rowCount, firstRow + bounds.height * pixelsPerUnit + 1);
    for (let row = Math.max(0, firstRow); row < endRow; row++) {
      const y = frame.top + (row + 0.5) / pixelsPerUnit;
      for (let column = Math.max(0, firstColumn); column < endColumn; column++) {
        const x = frame.left + (column + 0.5) / pixelsPerUnit;
        const pixel = shade(x, y);
        if (pixel) this.blendPixel(x, y, pixel.color, pixel.alpha);
      }
    }
    return this;
  }

  /** Draws an antialiased line with round caps. */
  drawLine(start: Point, end: Point, width: number, color: Color, alpha = 1): void {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX * deltaX + deltaY * deltaY + Number.EPSILON;
    const margin = (width + 1 / this.pixelsPerUnit) / 2;
    const peakAlpha = alpha * clampUnit(width * this.pixelsPerUnit);
    this.fill(
      (x, y) => {
        const ratio = clampUnit(((x - start.x) * deltaX + (y - start.y) * deltaY) / squaredLength);
        const distance = Math.hypot(x - start.x - deltaX * ratio, y - start.y - deltaY * ratio);
        return { color, alpha: peakAlpha * clampUnit((margin - distance) * this.pixelsPerUnit) };
      },
      {
        left: Math.min(start.x, end.x) - margin,
        top: Math.min(start.y, end.y) - margin,
        width: Math.abs(deltaX) + 2 * margin,
        height: Math.abs(deltaY) + 2 * margin,
      },
    );
  }

  toImage(): Sharp {
    return sharp(new Uint8ClampedArray(this.channels), {
      raw: { width: this.columnCount, height: this.rowCount, channels: CHANNEL_COUNT },
    });
  }

  private getOffset(x: number, y: number): number | null {
    const column = Math.floor((x - this.frame.left) * this.pixelsPerUnit);
    const row = Math.floor((y - this.frame.top) * this.pixelsPerUnit);
    const isInside = column >= 0 && column < this.columnCount && row >= 0 && row < this.rowCount;
    return isInside ? (row * this.columnCount + column) * CHANNEL_COUNT : null;
  }
}
