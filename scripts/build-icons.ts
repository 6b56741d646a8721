import sharp from 'sharp';
import { HEADER_GRADIENT } from '@/constants/design';

const CHIPS = [
  { hex: '#AC6B53', angleDegrees: -38 },
  { hex: '#98A591', angleDegrees: -8 },
  { hex: '#E9D9B4', angleDegrees: 22 },
];

const BACKGROUND = `
  <linearGradient id="ground" x2="1" y2="1">
    ${HEADER_GRADIENT.map((hex, index) => `<stop offset="${index / 2}" stop-color="${hex}"/>`).join('')}
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#ground)"/>`;

/** A fan of paint chips under a sun. As a mask, the paint and the gaps between chips are black. */
function drawMark(scale: number, isMask: boolean): string {
  const chips = CHIPS.map(
    ({ hex, angleDegrees }) => `
      <g transform="rotate(${angleDegrees} 530 740)">
        <rect x="415" y="270" width="230" height="560" rx="52" fill="#FFF"
          stroke="#000" stroke-opacity="${isMask ? 1 : 0.12}" stroke-width="24" paint-order="stroke"/>
        <rect x="437" y="292" width="186" height="330" rx="32" fill="${isMask ? '#000' : hex}"/>
      </g>`,
  );
  const glow = [132, 186].map(
    (radius) => `<circle cx="776" cy="216" r="${radius}" fill="#FFF3C4" opacity="0.14"/>`,
  );
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -500)">
      ${isMask ? '' : glow.join('')}
      <circle cx="776" cy="216" r="80" fill="${isMask ? '#FFF' : '#FFF3C4'}"/>
      ${chips.join('')}
      <circle cx="530" cy="740" r="26" fill="${isMask ? '#000' : HEADER_GRADIENT[1]}"/>
    </g>`;
}

function drawSilhouette(scale: number): string {
  return `<mask id="mark">${drawMark(scale, true)}</mask>
    <rect width="1024" height="1024" fill="#FFF" mask="url(#mark)"/>`;
}

function rasterize(content: string): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`,
    ),
  );
}

// Android crops an adaptive icon to the central 61%, and the App Store rejects an alpha channel.
const IMAGES = {
  icon: rasterize(BACKGROUND + drawMark(0.92, false)).removeAlpha(),
  'adaptive-background': rasterize(BACKGROUND),
  'adaptive-foreground': rasterize(drawMark(0.56, false)),
  'adaptive-monochrome': rasterize(drawSilhouette(0.56)),
  'notification-icon': rasterize(drawSilhouette(1.2)).resize(96),
  'splash-icon': rasterize(drawMark(0.86, false)),
};

for (const [name, image] of Object.entries(IMAGES)) void image.toFile(`assets/images/${name}.png`);
