import { PRODUCT_IDS } from '@/constants/billing';
import {
  createPlayIntroOffer,
  createPlayProduct,
  PLAY_BASE_OFFER,
  START_MS,
} from '@/test/store-billing-factories';
import { mapPlayProducts } from '@/utils/billing/map-play-products';

const NOW = new Date(START_MS);

it.each([
  ['P3D', 3],
  ['P1W', 7],
  ['P4W2D', 30],
  ['P1M', 31],
])('reads a zero-price phase of %s as a trial of %d days', (period, trialDays) => {
  const product = createPlayProduct({
    subscriptionOffers: [PLAY_BASE_OFFER, createPlayIntroOffer(period)],
  });

  expect(mapPlayProducts([product], NOW)).toEqual([
    { plan: 'yearly', displayPrice: '$29.99', trialDays },
  ]);
});

it.each([
  ['the buyer is not eligible', [PLAY_BASE_OFFER]],
  ['the only offer is paid', [createPlayIntroOffer('P1M', 990_000), PLAY_BASE_OFFER]],
])('offers the base plan without a trial if %s', (_, subscriptionOffers) => {
  const actual = mapPlayProducts([createPlayProduct({ subscriptionOffers })], NOW);

  expect(actual).toEqual([{ plan: 'yearly', displayPrice: '$29.99' }]);
});

it('omits a monthly product whose base plan bills yearly', () => {
  expect(mapPlayProducts([createPlayProduct({ productId: PRODUCT_IDS.monthly })], NOW)).toEqual([]);
});

it('prices lifetime from the one-time offer', () => {
  const product = {
    productId: PRODUCT_IDS.lifetime,
    oneTimeFormattedPrice: '£59.99',
    subscriptionOffers: [],
  };

  expect(mapPlayProducts([product], NOW)).toEqual([{ plan: 'lifetime', displayPrice: '£59.99' }]);
});
