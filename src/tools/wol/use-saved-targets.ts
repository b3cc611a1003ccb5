import { useCallback, useEffect, useState } from 'react';
import type { Database } from '../../db/database';
import type { WolTarget } from '../../db/schema/wol-targets';
import { deleteWolTarget, listWolTargets, saveWolTarget } from '../../db/wol-targets';
import { saveOrShowError, showToast } from '../../ui/toast';

interface SavedTargets {
  targets: WolTarget[];
  hasLoadFailed: boolean;
  reload: () => Promise<void>;
  /** Like `remove`, it reports success and failure with a toast, and never rejects. */
  save: (target: WolTarget) => Promise<void>;
  remove: (target: WolTarget) => Promise<void>;
}

export function useSavedTargets(database: Database): SavedTargets {
  const [targets, setTargets] = useState<WolTarget[]>([]);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const reload = useCallback(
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
    void reload();
  }, [reload]);

  async function applyWrite(write: Promise<void>, successMessage: string): Promise<void> {
    if (!(await saveOrShowError(write))) return;
    await reload();
    showToast(successMessage);
  }

  return {
    targets,
    hasLoadFailed,
    reload,
    save: (target) => applyWrite(saveWolTarget(database, target), 'Target saved'),
    remove: (target) => applyWrite(deleteWolTarget(database, target.id), 'Target deleted'),
  };
}
