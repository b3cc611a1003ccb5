import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  findGateway,
  findLanLink,
  findLocalIp,
  findVpnLink,
  isOffline,
  isUsingCellular,
  TRANSPORT_LABELS,
} from '../../net/links';
import type { NetworkState } from '../../ports/network';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import type { IconName } from '../../ui/icon-set';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { HostTouchable } from '../../ui/values';
import { PERMISSION_REASONS } from '../onboarding/permission-reasons';
import { useApp } from '../use-app';

function describeConnection(
  network: NetworkState,
  wifiLabel: string | null,
): { title: string; subtitle: string; icon: IconName } {
  if (wifiLabel !== null) return { title: wifiLabel, subtitle: 'Connected to Wi-Fi', icon: 'wifi' };
  const link = findLanLink(network);
  if (link?.transport === 'hotspot')
    return {
      title: TRANSPORT_LABELS.hotspot,
      subtitle: 'Shared from this phone',
      icon: 'smartphone',
    };
  if (link)
    return {
      title: TRANSPORT_LABELS[link.transport],
      subtitle: 'Connected by cable',
      icon: 'ethernet-port',
    };
  if (isOffline(network))
    return { title: 'Not on Wi-Fi', subtitle: 'No connection', icon: 'wifi-off' };
  return {
    title: 'Not on Wi-Fi',
    subtitle: isUsingCellular(network) ? 'Using mobile data' : 'Using another connection',
    icon: 'signal',
  };
}

function AddressCell({ label, ip }: { label: string; ip: string | null }): ReactElement | null {
  if (ip === null) return null;
  return (
    <HostTouchable value={ip} label={`${label}: ${ip}`} style={styles.addressCell}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="mono" color="accent">
        {ip}
      </Text>
    </HostTouchable>
  );
}

const LocationButton = observer(function LocationButton() {
  const { network, ports } = useApp();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const canPrompt = network.locationPermission === 'undetermined';
  return (
    <>
      <Button
        label="Show the Wi-Fi name"
        icon="map-pin"
        variant="plain"
        onPress={() => setIsReasonOpen(true)}
      />
      <ConfirmSheet
        {...PERMISSION_REASONS.location}
        isOpen={isReasonOpen}
        confirmLabel={canPrompt ? 'Continue' : 'Open Settings'}
        onConfirm={() =>
          void (canPrompt ? network.requestLocation() : ports.permissions.openSystemSettings())
        }
        onClose={() => setIsReasonOpen(false)}
      />
    </>
  );
});

export const NetworkCard = observer(function NetworkCard() {
  const { state, wifiLabel, locationPermission } = useApp().network;
  const link = findLanLink(state);
  const connection = describeConnection(state, wifiLabel);
  const hasVpn = findVpnLink(state) !== undefined;
  return (
    <RowCard>
      <ListRow
        {...connection}
        iconTone={link ? 'good' : 'neutral'}
        accessibilityLabel={`${connection.title}, ${connection.subtitle}${hasVpn ? ', VPN on' : ''}`}
        trailing={hasVpn && <Badge label="VPN on" icon="shield-check" />}
        hasChevron
        onPress={() => router.navigate('/tool/netinfo')}
      />
      {link && (
        <View style={styles.addresses}>
          <AddressCell label="Local IP" ip={findLocalIp(link)} />
          <AddressCell label="Gateway" ip={findGateway(link)} />
        </View>
      )}
      {wifiLabel !== null && locationPermission !== 'granted' && <LocationButton />}
    </RowCard>
  );
});

const styles = StyleSheet.create((theme) => ({
  addresses: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: theme.space.sm },
  addressCell: { minWidth: '50%', justifyContent: 'center', paddingRight: theme.space.sm },
}));
