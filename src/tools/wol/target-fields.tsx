import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { FormProps } from '../../runs/tool-ui';
import { Row } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { DEFAULT_PORT, getDefaultBroadcastIp, MAX_NAME_LENGTH } from './input';

export function TargetFields({ bindField, services }: FormProps): ReactElement {
  return (
    <>
      <TextField
        kind="address"
        label="MAC address"
        placeholder="AA:BB:CC:DD:EE:FF"
        {...bindField('target')}
      />
      <TextField
        kind="text"
        label="Name (optional)"
        placeholder="Office PC"
        maxLength={MAX_NAME_LENGTH}
        {...bindField('name')}
      />
      <TextField
        kind="address"
        label="IP address (optional)"
        placeholder="To see when it wakes"
        {...bindField('deviceIp')}
      />
      <Row align="flex-start" isWrapping>
        <View style={styles.broadcastField}>
          <TextField
            kind="address"
            label="Broadcast address"
            placeholder={getDefaultBroadcastIp(services.network)}
            {...bindField('broadcastIp')}
          />
        </View>
        <View style={styles.portField}>
          <TextField
            kind="integer"
            label="Port"
            placeholder={String(DEFAULT_PORT)}
            {...bindField('port')}
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  broadcastField: { flexBasis: 176 * runtime.fontScale, flexGrow: 3, flexShrink: 1 },
  portField: { flexBasis: 80 * runtime.fontScale, flexGrow: 1 },
}));
