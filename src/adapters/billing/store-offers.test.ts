import { expect, test } from 'vitest';
import { FakePhoneStore } from '../../../test/support/fake-phone-store';
import { createGoogleSubscription, GOOGLE_PRODUCTS } from '../../../test/support/store-products';
import { PRODUCT_IDS } from '../../config/app-identity';
import { STORE_NAMES } from '../../wire/billing';
import type { StoreApi } from './store-api';
import { fetchOffers } from './store-offers';

function createApi(store: FakePhoneStore): StoreApi {
  return store.createApi(async (_name, action) => action());
}

test.each(STORE_NAMES)('%s offers have the recurring price and the trial', async (storeName) => {
  expect(await fetchOffers(createApi(new FakePhoneStore(storeName)))).toMatchObject([
    { plan: 'monthly', displayPrice: '€2.99', trialDays: null },
    { plan: 'yearly', displayPrice: '€14.99', trialDays: 3 },
    { plan: 'lifetime', displayPrice: '€39.99', trialDays: null },
  ]);
});

test.each([
  ['is false', async () => false],
  ['cannot be read', () => Promise.reject(new Error('Query failed'))],
])(
  'the App Store trial is not offered when eligibility %s',
  async (_name, isEligibleForIntroOfferIOS) => {
    const offers = await fetchOffers({
      ...createApi(new FakePhoneStore('apple')),
      isEligibleForIntroOfferIOS,
    });

    expect(offers.map(({ trialDays }) => trialDays)).toEqual([null, null, null]);
  },
);

test('the base plan is offered when Google Play omits the trial', async () => {
  const store = new FakePhoneStore('google');
  store.products = [
    createGoogleSubscription(PRODUCT_IDS.yearly, {
      discount: [
        ['P1Y', 4.99],
        ['P1Y', 14.99],
      ],
      base: [['P1Y', 14.99]],
    }),
  ];

  expect(await fetchOffers(createApi(store))).toEqual([
    { plan: 'yearly', displayPrice: '€14.99', trialDays: null, offerToken: 'base' },
  ]);
});

test('a product that Google Play cannot sell is not offered', async () => {
  const store = new FakePhoneStore('google');
  store.products = GOOGLE_PRODUCTS.map((product) => ({
    ...product,
    productStatusAndroid: 'not-found',
  }));

  expect(await fetchOffers(createApi(store))).toEqual([]);
});

test('fetchOffers rejects when the store does not connect', async () => {
  const api = { ...createApi(new FakePhoneStore('apple')), initConnection: async () => false };

  await expect(fetchOffers(api)).rejects.toThrow('initConnection');
});
