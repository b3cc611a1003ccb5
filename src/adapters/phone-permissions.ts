import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import type { RawPhoneServicesModule } from '../../modules/phone-services/src/raw-module';
import type { LocationPermission, Permissions } from '../ports/permissions';

function convertLocationResponse(response: LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.status;
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

export function createPhonePermissions(services: RawPhoneServicesModule): Permissions {
  return {
    getLocalNetwork: () => services.getLocalNetworkPermission(),
    requestLocalNetwork: () => services.requestLocalNetworkPermission(),
    getLocation: async () => convertLocationResponse(await getForegroundPermissionsAsync()),
    requestLocation: async () => convertLocationResponse(await requestForegroundPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
  };
}
