import { requireNativeModule } from 'expo';
import type { RawNetProbeModule } from '../../modules/net-probe/src/raw-module';
import type { RawPhoneServicesModule } from '../../modules/phone-services/src/raw-module';

/** Throws outside a development or release build of this app. */
export function requireNetProbe(): RawNetProbeModule {
  return requireNativeModule<RawNetProbeModule>('NetProbe');
}

/** Throws outside a development or release build of this app. */
export function requirePhoneServices(): RawPhoneServicesModule {
  return requireNativeModule<RawPhoneServicesModule>('PhoneServices');
}
