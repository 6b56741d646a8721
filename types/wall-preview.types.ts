import type { PixelImage, Size } from '@/types/image.types';

/** Fractions of the photo's width and height, in 0–1 from its top left corner. */
export interface PhotoPoint {
  readonly x: number;
  readonly y: number;
}

/** The photo at half resolution. Ratios make a difference mean the same in light and shade. */
export interface FeatureGrid extends Size {
  readonly logLuma: Float32Array;
  /** (red − green) / luma, which shading leaves unchanged. */
  readonly redChroma: Float32Array;
  /** (blue − green) / luma. */
  readonly blueChroma: Float32Array;
}

/** A set of connected cells that no outline divides. */
export interface Segment {
  readonly cellCount: number;
  /** The edge strength of its smoothest cells, from texture and noise. */
  readonly roughness: number;
}

export interface PhotoAnalysis {
  readonly image: PixelImage;
  /** Gamma-encoded luma for each pixel of `image`. */
  readonly luma: Uint8Array;
  readonly grid: FeatureGrid;
  /** For each cell of `grid`, the relative change of color across it. */
  readonly edgeStrength: Float32Array;
  /** For each cell of `grid`, an index into `segments`. */
  readonly labels: Int32Array;
  readonly segments: readonly Segment[];
}

export interface WallColor {
  readonly luma: number;
  readonly redChroma: number;
  readonly blueChroma: number;
}

/** A pixel that mixes the wall with an object. */
export interface EdgePixel {
  readonly index: number;
  /** The wall's share of the pixel's area, in 0–1. */
  readonly coverage: number;
  /** The index of the nearest pixel that is all wall. */
  readonly wallIndex: number;
}

export interface WallRegion {
  /** The pixels of the photo that are all wall, in ascending order. */
  readonly pixelIndices: Int32Array;
  readonly edgePixels: readonly EdgePixel[];
  /** The median color in the photo. */
  readonly color: WallColor;
}

/** Alpha masks, in drawing order. None depends on the paint or the sheen. */
export type PaintLayers<Layer> = Readonly<Record<'paint' | 'light' | 'shade' | 'gloss', Layer>>;

export interface PaintMaterial {
  readonly hex: string;
  /** The paint in bright light, clipped as a camera clips it. */
  readonly litHex: string;
  /** For physically based rendering, from 0 (a mirror) to 1 (fully diffuse). */
  readonly roughness: number;
  /** The peak opacity of the white highlight on a photo or a drawing. */
  readonly glossOpacity: number;
}

export interface Painting {
  readonly walls: readonly WallRegion[];
  /** PNG data URIs. */
  readonly layerUris: PaintLayers<string>;
}
