import { createStoreBilling } from './src/adapters/billing/create-store-billing';
import { createPhonePlatform } from './src/adapters/phone-platform';
import { systemClock } from './src/adapters/system-clock';
import { getApiUrl } from './src/config/app-identity';
import { createProbes } from './src/net/create-probes';
import { start } from './src/start';

const apiUrl = getApiUrl(!__DEV__);
const { primitives, ...platform } = createPhonePlatform();

start({
  ...platform,
  apiUrl,
  billing: createStoreBilling(apiUrl),
  clock: systemClock,
  probes: createProbes(primitives),
});
