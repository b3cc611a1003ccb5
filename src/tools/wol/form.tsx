import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { createRowId } from '../../db/database';
import type { WolTarget } from '../../db/schema/wol-targets';
import type { FormProps } from '../../runs/tool-ui';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { isBroadcastIp } from './destination';
import {
  convertToValues,
  DEFAULT_PORT,
  getDefaultBroadcastIp,
  getDefaultValues,
  MAX_NAME_LENGTH,
  parseTargetFields,
  type WolParams,
} from './input';
import { getTargetLabel } from './report';
import { BROADCAST_UNAVAILABLE } from './run';
import { TargetList } from './target-list';
import { useSavedTargets } from './use-saved-targets';

function hasSameFields(first: WolParams, second: WolParams): boolean {
  return JSON.stringify(convertToValues(first)) === JSON.stringify(convertToValues(second));
}

function TargetFields({ bindField, services }: FormProps): ReactElement {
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

/** The fields both describe the packet to send and edit the selected saved target. */
export function WolForm(props: FormProps): ReactElement {
  const { values, setValues, isRunning, services } = props;
  const { database, network, capabilities } = services;
  const { targets, hasLoadFailed, reload, save, remove } = useSavedTargets(database);
  // The ID of the picked target, or the one that a new target gets when it is saved.
  const [targetId, setTargetId] = useState(createRowId);

  const { params } = parseTargetFields(values, network);
  const selectedTarget =
    targets.find((target) => target.id === targetId) ??
    targets.find((target) => target.mac !== '' && target.mac === params?.mac);
  const canSave =
    params !== null &&
    getTargetLabel(params) !== '' &&
    !(selectedTarget && hasSameFields(selectedTarget, params));
  const isBroadcastBlocked =
    !capabilities.canMulticast && (params === null || isBroadcastIp(params.broadcastIp, network));

  function selectTarget(target: WolTarget): void {
    setTargetId(target.id);
    setValues(convertToValues(target));
  }

  function startNewTarget(): void {
    setTargetId(createRowId());
    setValues(getDefaultValues({ network }));
  }

  function saveTarget(): void {
    if (params) void save({ ...params, id: selectedTarget?.id ?? targetId });
  }

  return (
    <>
      {hasLoadFailed && (
        <Banner
          tone="bad"
          title="Could not load your saved targets"
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
      {targets.length > 0 && (
        <TargetList
          targets={targets}
          selectedId={selectedTarget?.id}
          isDisabled={isRunning}
          onSelect={selectTarget}
          onDelete={remove}
        />
      )}
      <TargetFields {...props} />
      {isBroadcastBlocked && (
        <Banner
          tone="warning"
          title={BROADCAST_UNAVAILABLE.message}
          message={BROADCAST_UNAVAILABLE.advice}
        />
      )}
      <Row isWrapping>
        <Button
          label={selectedTarget ? 'Save changes' : 'Save target'}
          variant="secondary"
          isDisabled={!canSave}
          onPress={saveTarget}
        />
        {selectedTarget && (
          <Button
            label="New target"
            icon="plus"
            variant="plain"
            isDisabled={isRunning}
            onPress={startNewTarget}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  broadcastField: { flexBasis: 176 * runtime.fontScale, flexGrow: 3, flexShrink: 1 },
  portField: { flexBasis: 80 * runtime.fontScale, flexGrow: 1 },
}));
