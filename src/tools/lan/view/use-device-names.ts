import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { createRowId, type Database } from '../../../db/database';
import { deleteDeviceName, listDeviceNames, saveDeviceName } from '../../../db/known-devices';
import type { DeviceName } from '../../../db/schema/known-devices';
import { applyDeviceNames, createDeviceName, createNameFinder } from '../known/device-names';
import type { LanDevice, LanResult } from '../result';

interface DeviceNames {
  namedResult: LanResult;
  /** An empty `name` removes the saved one. */
  renameDevice: (device: LanDevice, name: string) => Promise<void>;
}

/** Overlays the current names on `result`, which holds those from the time of the scan. */
export function useDeviceNames(result: LanResult, database: Database): DeviceNames {
  const [names, setNames] = useState<DeviceName[] | null>(null);
  // On every focus, since a result opened from History can rename a device too.
  useFocusEffect(
    useCallback(() => {
      listDeviceNames(database).then(setNames, () => setNames(null));
    }, [database]),
  );
  // Not keyed on `result`, which changes with every step of the progress bar.
  const { devices, absentDevices, scannedAt } = result;
  const namedScan = useMemo(
    () => names && applyDeviceNames({ devices, absentDevices, scannedAt }, names),
    [devices, absentDevices, scannedAt, names],
  );

  async function renameDevice(device: LanDevice, name: string): Promise<void> {
    const savedId = createNameFinder(result, await listDeviceNames(database))(device)?.id;
    if (name !== '') {
      await saveDeviceName(
        database,
        createDeviceName(savedId ?? createRowId(), name, device, result),
      );
    } else if (savedId !== undefined) {
      await deleteDeviceName(database, savedId);
    }
    setNames(await listDeviceNames(database));
  }

  return { namedResult: { ...result, ...namedScan }, renameDevice };
}
