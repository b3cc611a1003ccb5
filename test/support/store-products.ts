import { PRODUCT_IDS } from '../../src/config/app-identity';

const APPLE_SUBSCRIPTION = { platform: 'ios', type: 'subs', subscriptionGroupIdIOS: '21000001' };
const APPLE_TRIAL = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'day', value: 3 },
  periodCount: 1,
};

/** The fields of expo-iap's products that billing reads. */
export const APPLE_PRODUCTS = [
  { id: PRODUCT_IDS.lifetime, platform: 'ios', type: 'in-app', displayPrice: '€39.99' },
  { id: PRODUCT_IDS.monthly, ...APPLE_SUBSCRIPTION, displayPrice: '€2.99' },
  {
    id: PRODUCT_IDS.yearly,
    ...APPLE_SUBSCRIPTION,
    displayPrice: '€14.99',
    subscriptionOffers: [APPLE_TRIAL],
  },
];

/** `offers` maps each offer token to its pricing phases. */
export function createGoogleSubscription(
  id: string,
  offers: Record<string, [billingPeriod: string, price: number][]>,
) {
  const subscriptionOffers = Object.entries(offers).map(([offerTokenAndroid, phases]) => {
    const pricingPhaseList = phases.map(([billingPeriod, price]) => ({
      billingPeriod,
      formattedPrice: price === 0 ? 'Free' : `€${price}`,
      priceAmountMicros: String(Math.round(price * 1e6)),
    }));
    return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
  });
  const displayPrice =
    subscriptionOffers[0]?.pricingPhasesAndroid.pricingPhaseList[0]?.formattedPrice;
  return { id, platform: 'android', type: 'subs', displayPrice, subscriptionOffers };
}

export const GOOGLE_PRODUCTS = [
  { id: PRODUCT_IDS.lifetime, platform: 'android', type: 'in-app', displayPrice: '€39.99' },
  createGoogleSubscription(PRODUCT_IDS.monthly, { 'monthly-base': [['P1M', 2.99]] }),
  createGoogleSubscription(PRODUCT_IDS.yearly, {
    'yearly-discount': [
      ['P1Y', 4.99],
      ['P1Y', 14.99],
    ],
    'yearly-base': [['P1Y', 14.99]],
    'yearly-trial': [
      ['P3D', 0],
      ['P1Y', 14.99],
    ],
  }),
];
