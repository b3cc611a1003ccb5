import { useCallback, useEffect, useState } from 'react';
import type { Database } from '../../db/database';
import type { WolTarget } from '../../db/schema/wol-targets';
import { deleteWolTarget, listWolTargets, saveWolTarget } from '../../db/wol-targets';
import { saveOrShowError, showToast } from '../../ui/toast';

interface SavedTargets {
  targets: WolTarget[];
  hasLoadFailed: boolean;
  reloadTargets: () => Promise<void>;
  /** Like `deleteTarget`, it reports success and failure with a toast, and never rejects. */
  saveTarget: (target: WolTarget) => Promise<void>;
  deleteTarget: (target: WolTarget) => Promise<void>;
}

export function useSavedTargets(database: Database): SavedTargets {
  const [targets, setTargets] = useState<WolTarget[]>([]);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const reloadTargets = useCallback(
    () =>
      listWolTargets(database).then(
        (loadedTargets) => {
          setTargets(loadedTargets);
          setHasLoadFailed(false);
        },
        () => setHasLoadFailed(true),
      ),
    [database],
  );

  useEffect(() => {
    void reloadTargets();
  }, [reloadTargets]);

  async function applyWrite(write: Promise<void>, successMessage: string): Promise<void> {
    if (!(await saveOrShowError(write))) return;
    await reloadTargets();
    showToast(successMessage);
  }

  return {
    targets,
    hasLoadFailed,
    reloadTargets,
    saveTarget: (target) => applyWrite(saveWolTarget(database, target), 'Target saved'),
    deleteTarget: (target) => applyWrite(deleteWolTarget(database, target.id), 'Target deleted'),
  };
}
