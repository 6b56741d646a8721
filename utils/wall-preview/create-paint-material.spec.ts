import { SHEEN_OPTIONS } from '@/constants/sheens';
import { createPaintMaterial } from '@/utils/wall-preview/create-paint-material';

it('makes flat paint fully diffuse, in the catalog color', () => {
  expect(createPaintMaterial('#2F3D4C', 'flat')).toMatchObject({
    hex: '#2F3D4C',
    roughness: 1,
    glossOpacity: 0,
  });
});

it.each(SHEEN_OPTIONS.slice(1).map(({ value }, index) => [value, SHEEN_OPTIONS[index].value]))(
  'makes %s clearly smoother and shinier than %s',
  (sheen, dullerSheen) => {
    const actual = createPaintMaterial('#2F3D4C', sheen);
    const duller = createPaintMaterial('#2F3D4C', dullerSheen);

    expect(duller.roughness - actual.roughness).toBeGreaterThan(0.15);
    expect(actual.glossOpacity - duller.glossOpacity).toBeGreaterThan(0.05);
  },
);

it('clips each channel of the lit color at 255', () => {
  expect(createPaintMaterial('#C86432', 'satin').litHex).toBe('#FFA050');
});
