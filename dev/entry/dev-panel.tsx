import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Ports } from '../../src/ports/ports';
import { DAY_MS, formatDateTime } from '../../src/text/time';
import { Button } from '../../src/ui/button';
import { Card } from '../../src/ui/card';
import { ChoiceChips } from '../../src/ui/chips';
import { Icon } from '../../src/ui/icon';
import { Row } from '../../src/ui/layout';
import { Sheet } from '../../src/ui/sheet';
import { Text } from '../../src/ui/text';
import { TextField } from '../../src/ui/text-field';
import { Touchable } from '../../src/ui/touchable';
import {
  CONNECTIONS,
  LOCAL_NETWORK_PERMISSIONS,
  LOCATION_PERMISSIONS,
  STORE_ANSWERS,
} from '../dev-protocol';
import { SelfCheck } from '../self-check/self-check';
import type { DevStore } from './dev-store';

type ChoiceName = 'connection' | 'localNetworkPermission' | 'locationPermission' | 'storeAnswer';

export const DevPanel = observer(function DevPanel({
  dev,
  ports,
}: {
  dev: DevStore;
  ports: Ports;
}) {
  const { state } = dev;
  const { purchase } = state;

  function renderChoice(label: string, name: ChoiceName, values: readonly string[]): ReactElement {
    const options = values.map((value) => ({ value, label: value }));
    return (
      <ChoiceChips
        label={label}
        options={options}
        value={state[name]}
        onChange={(value) => void dev.update({ [name]: value })}
      />
    );
  }

  return (
    <>
      <View role="complementary" testID="dev-panel-handle" style={styles.anchor}>
        <Touchable label="Dev panel" onPress={() => dev.setPanelOpen(true)} style={styles.handle}>
          <Icon icon="stethoscope" color="muted" size={16} />
        </Touchable>
      </View>
      <Sheet title="Dev panel" isOpen={dev.isPanelOpen} onClose={() => dev.setPanelOpen(false)}>
        <Card>
          {renderChoice('Connection', 'connection', CONNECTIONS)}
          {renderChoice(
            'Local network permission (browser)',
            'localNetworkPermission',
            LOCAL_NETWORK_PERMISSIONS,
          )}
          {renderChoice(
            'Location permission (browser)',
            'locationPermission',
            LOCATION_PERMISSIONS,
          )}
          <TextField
            kind="text"
            label="SSID (browser)"
            value={state.ssid}
            onChange={(ssid) => void dev.update({ ssid })}
          />
        </Card>
        <Card>
          <Text>{formatDateTime(ports.clock.now())}</Text>
          <Row isWrapping>
            <Button
              label="Add a day"
              variant="secondary"
              onPress={() => void dev.update({ clockOffsetMs: state.clockOffsetMs + DAY_MS })}
            />
            <Button
              label="Reset the date"
              variant="secondary"
              onPress={() => void dev.update({ clockOffsetMs: 0 })}
            />
          </Row>
        </Card>
        <Card>
          {renderChoice('The sandbox store answers', 'storeAnswer', STORE_ANSWERS)}
          {purchase?.isPending && (
            <Button
              label="Approve the pending purchase"
              variant="secondary"
              onPress={() => void dev.update({ purchase: { ...purchase, isPending: false } })}
            />
          )}
          {purchase && (
            <Button
              label={`Refund the ${purchase.plan} plan`}
              variant="danger"
              onPress={() => void dev.update({ purchase: null })}
            />
          )}
        </Card>
        {dev.widgetSnapshot && (
          <Card>
            <Text variant="label" color="muted">
              Widget store
            </Text>
            <Text variant="monoSmall">{JSON.stringify(dev.widgetSnapshot, null, 2)}</Text>
          </Card>
        )}
        <SelfCheck ports={ports} />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create((theme, runtime) => ({
  anchor: { position: 'absolute', left: -theme.space.sm, bottom: runtime.insets.bottom + 68 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.neutralSoft,
    opacity: 0.85,
  },
}));
