import type { CSSProperties, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { SimulatedScene } from '@/dev/camera/simulate-frame';
import type { Rect } from '@/types/image.types';
import { chooseTextColor } from '@/utils/color/choose-text-color';

const LIGHT_TINTS = { daylight: '#FFFFFF', bulb: '#FFCF8A', dim: '#4A4744', shadow: '#FFFFFF' };
const PAPER_OFFSETS = { full: '0%', half: '-50%', none: '-180%' };
const PAPER_SIDE_RATIO = 1.45;
const FALLOFF = 'linear-gradient(160deg, #FFFFFF26, #FFFFFF00 45%, #00000000 55%, #00000021)';
const FILL: CSSProperties = { position: 'absolute', inset: 0 };

interface SimulatedWallProps {
  readonly scene: SimulatedScene;
  readonly reticle: Rect;
  readonly isTorchOn: boolean;
}

/** A picture of `scene` for the developer. The app reads `simulateFrame`, never these pixels. */
export function SimulatedWall({ scene, reticle, isTorchOn }: SimulatedWallProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const centerX = reticle.x + reticle.width / 2;
  const centerY = reticle.y + reticle.height / 2;
  const paperSide = PAPER_SIDE_RATIO * reticle.width;
  const shadow = `linear-gradient(172deg, #0000 ${centerY}px, #0B101A70 ${centerY + 46}px)`;

  return (
    <div data-testid="camera-preview" style={{ ...FILL, overflow: 'hidden', isolation: 'isolate' }}>
      <div style={{ ...FILL, background: `${getTexture(scene, reticle)}, ${scene.paintHex}` }} />
      <div
        style={{
          position: 'absolute',
          left: centerX - paperSide / 2,
          top: centerY - 0.43 * paperSide,
          width: paperSide,
          height: 0.86 * paperSide,
          borderRadius: 2,
          background: `${createNoise(0.9, 0.03)}, linear-gradient(150deg, #F7F7F5, #E9E9E7)`,
          boxShadow: '2px 3px 0 #D9D9D6, 3px 6px 10px #00000047',
          transform: `translateX(${PAPER_OFFSETS[scene.paper]}) rotate(-3deg)`,
          transition: isMotionReduced ? 'none' : 'transform 280ms ease-out',
        }}
      />
      <div
        style={{
          ...FILL,
          background: scene.light === 'shadow' ? `${shadow}, ${FALLOFF}` : FALLOFF,
        }}
      />
      <div style={{ ...FILL, background: LIGHT_TINTS[scene.light], mixBlendMode: 'multiply' }} />
      {isTorchOn && (
        <div
          data-testid="torch-beam"
          style={{
            ...FILL,
            background: `radial-gradient(circle at ${centerX}px ${centerY}px, #F4F8FFB0, #F4F8FF00 70%)`,
            opacity: Math.min(1, 25 / scene.distanceCm),
          }}
        />
      )}
    </div>
  );
}

function getTexture({ surface, paintHex }: SimulatedScene, { x, y, width }: Rect): string {
  const rollerGrain = createNoise(0.55, 0.06);
  switch (surface) {
    case 'smooth':
      return rollerGrain;
    case 'plaster':
      return `${createNoise(0.11, 0.17)}, ${rollerGrain}`;
    case 'fabric':
      return `repeating-conic-gradient(#FFFFFF1F 0 25%, #0000001F 0 50%) 0 0 / 7px 7px, ${rollerGrain}`;
    case 'scuffed':
      return `radial-gradient(${width / 3}px ${width / 14}px at ${x + width / 3}px ${y + width / 8}px, #0008, #0000), ${rollerGrain}`;
    case 'patterned':
      return `${rollerGrain}, repeating-linear-gradient(90deg, #0000 0 ${width / 8}px, ${chooseTextColor(paintHex)}A8 0 ${width / 4}px)`;
  }
}

/** A tiling CSS image of gray fractal noise. `frequency` is in cycles per pixel. */
function createNoise(frequency: number, opacity: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
    <filter id="noise" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" stitchTiles="stitch"/>
      <feColorMatrix values="3 0 0 0 -1  3 0 0 0 -1  3 0 0 0 -1  0 0 0 1 0"/>
    </filter>
    <rect width="200" height="200" filter="url(#noise)" opacity="${opacity}"/>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}
