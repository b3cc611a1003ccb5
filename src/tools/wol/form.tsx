import { useState, type ReactElement } from 'react';
import { createRowId } from '../../db/database';
import type { WolTarget } from '../../db/schema/wol-targets';
import type { FormProps } from '../../runs/tool-ui';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { isBroadcastIp } from './destination';
import { convertToValues, getDefaultValues, parseTargetFields, type WolParams } from './input';
import { getTargetLabel } from './report';
import { BROADCAST_UNAVAILABLE } from './run';
import { TargetFields } from './target-fields';
import { TargetList } from './target-list';
import { useSavedTargets } from './use-saved-targets';

function hasSameFields(first: WolParams, second: WolParams): boolean {
  return JSON.stringify(convertToValues(first)) === JSON.stringify(convertToValues(second));
}

/** The fields both describe the packet to send and edit the selected saved target. */
export function WolForm(props: FormProps): ReactElement {
  const { values, setValues, bindField, isRunning, services } = props;
  const { database, network, capabilities } = services;
  const { targets, hasLoadFailed, reloadTargets, saveTarget, deleteTarget } =
    useSavedTargets(database);
  // The ID of the picked target, or the one that a new target gets when it is saved.
  const [targetId, setTargetId] = useState(createRowId);
  const [isEditing, setIsEditing] = useState(true);

  const { params } = parseTargetFields(values, network);
  const selectedTarget =
    targets.find((target) => target.id === targetId) ??
    targets.find((target) => target.mac !== '' && target.mac === params?.mac);
  const isSaved =
    params !== null && selectedTarget !== undefined && hasSameFields(selectedTarget, params);
  const canSave = params !== null && getTargetLabel(params) !== '' && !isSaved;
  const isBroadcastBlocked =
    !capabilities.canMulticast && (params === null || isBroadcastIp(params.broadcastIp, network));
  // Hiding the fields of a picked target keeps Send on screen, unless one of them has a message.
  const hasFieldMessage =
    bindField('target').error !== undefined || bindField('broadcastIp').note !== undefined;
  const areFieldsShown = isEditing || !isSaved || hasFieldMessage;

  function selectTarget(target: WolTarget): void {
    setTargetId(target.id);
    setIsEditing(target.mac === '');
    setValues(convertToValues(target));
  }

  function startNewTarget(): void {
    setTargetId(createRowId());
    setIsEditing(true);
    // An unset field, unlike an empty one, shows no error yet.
    setValues({ ...getDefaultValues({ network }), target: undefined });
  }

  function saveFields(): void {
    if (params === null) return;
    setIsEditing(false);
    void saveTarget({ ...params, id: selectedTarget?.id ?? targetId });
  }

  return (
    <>
      {hasLoadFailed && (
        <Banner
          tone="bad"
          title="Could not load your saved targets"
          action={{ label: 'Try again', onPress: reloadTargets }}
        />
      )}
      {targets.length > 0 && (
        <TargetList
          targets={targets}
          selectedId={selectedTarget?.id}
          isDisabled={isRunning}
          onSelect={selectTarget}
          onDelete={deleteTarget}
        />
      )}
      {areFieldsShown && <TargetFields {...props} />}
      {isBroadcastBlocked && (
        <Banner
          tone="warning"
          title={BROADCAST_UNAVAILABLE.message}
          message={BROADCAST_UNAVAILABLE.advice}
        />
      )}
      <Row isWrapping>
        {areFieldsShown ? (
          <Button
            label={selectedTarget ? 'Save changes' : 'Save target'}
            variant="secondary"
            isDisabled={!canSave}
            onPress={saveFields}
          />
        ) : (
          <Button
            label="Edit"
            icon="pencil"
            variant="secondary"
            isDisabled={isRunning}
            onPress={() => setIsEditing(true)}
          />
        )}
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
