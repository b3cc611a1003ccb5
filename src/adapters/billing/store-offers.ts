import type {
  ProductOrSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';
import { PRODUCT_IDS } from '../../config/app-identity';
import type { Product } from '../../ports/billing';
import { PAID_PLANS } from '../../wire/billing';
import { connectToStore, type StoreApi } from './store-api';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

export interface StoreOffer extends Product {
  /** Selects the base plan or the trial of a Google Play subscription. Otherwise null. */
  offerToken: string | null;
}

type OfferTerms = Omit<StoreOffer, 'plan'>;

/** Converts an ISO 8601 period such as `P3D` or `P1W3D`. */
function parsePeriodDays(period: string): number | null {
  const match = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/.exec(period);
  if (!match) return null;
  const [, years = 0, months = 0, weeks = 0, days = 0] = match;
  return (
    Number(years) * DAYS_PER_UNIT.year +
    Number(months) * DAYS_PER_UNIT.month +
    Number(weeks) * DAYS_PER_UNIT.week +
    Number(days)
  );
}

function readGoogleOffer(offer: SubscriptionOffer): OfferTerms | null {
  const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const trialPhase = phases.find((phase) => Number(phase.priceAmountMicros) === 0);
  const [paidPhase, ...laterPhases] = phases.filter((phase) => phase !== trialPhase);
  // The paywall states one price, so it cannot sell an offer whose price changes.
  if (!paidPhase || laterPhases.length > 0 || !offer.offerTokenAndroid) return null;
  return {
    displayPrice: paidPhase.formattedPrice,
    trialDays: trialPhase ? parsePeriodDays(trialPhase.billingPeriod) : null,
    offerToken: offer.offerTokenAndroid,
  };
}

/** Google Play lists only the offers that this user is eligible for. */
function chooseGoogleOffer(product: ProductSubscriptionAndroid): OfferTerms | null {
  const offers = product.subscriptionOffers.flatMap((offer) => readGoogleOffer(offer) ?? []);
  return offers.find((offer) => offer.trialDays !== null) ?? offers[0] ?? null;
}

/** The App Store lists the trial for everyone, so eligibility is a separate query. */
async function findAppleTrialDays(
  api: StoreApi,
  product: ProductSubscriptionIOS,
): Promise<number | null> {
  const trial = product.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  const groupId = product.subscriptionGroupIdIOS;
  if (!trial?.period || trial.period.unit === 'unknown' || !groupId) return null;
  const trialDays =
    DAYS_PER_UNIT[trial.period.unit] * trial.period.value * (trial.periodCount ?? 1);
  const isEligible = await api.isEligibleForIntroOfferIOS(groupId).catch(() => false);
  return isEligible ? trialDays : null;
}

async function readOfferTerms(
  api: StoreApi,
  product: ProductOrSubscription,
): Promise<OfferTerms | null> {
  if (product.platform === 'android') {
    // Google Play returns a placeholder without a price for a product that it cannot sell.
    if ((product.productStatusAndroid ?? 'ok') !== 'ok') return null;
    if (product.type === 'subs') return chooseGoogleOffer(product);
  }
  return {
    displayPrice: product.displayPrice,
    trialDays: product.type === 'subs' ? await findAppleTrialDays(api, product) : null,
    offerToken: null,
  };
}

/** One offer for each plan that the store sells to this user. */
export async function fetchOffers(api: StoreApi): Promise<StoreOffer[]> {
  await connectToStore(api);
  const products = await api.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' });
  const offers: StoreOffer[] = [];
  for (const plan of PAID_PLANS) {
    const product = products?.find(({ id }) => id === PRODUCT_IDS[plan]);
    const terms = product && (await readOfferTerms(api, product));
    if (terms) offers.push({ plan, ...terms });
  }
  return offers;
}
