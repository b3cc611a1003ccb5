import { useEffect, useMemo, useState } from 'react';

const ROWS_PER_FRAME = 2;
/** More than any screen shows. From here on the list recycles rows instead of mounting them. */
const MAX_MOUNTED_ROW_COUNT = 20;

/** Lets a list's first rows through a few in each frame, so that mounting them blocks no tap. */
export function useGradualItems<Item>(items: readonly Item[]): readonly Item[] {
  const [rowLimit, setRowLimit] = useState(0);
  const isLimited = rowLimit < Math.min(items.length, MAX_MOUNTED_ROW_COUNT);
  useEffect(() => {
    if (!isLimited) return undefined;
    const frame = requestAnimationFrame(() => setRowLimit(rowLimit + ROWS_PER_FRAME));
    return () => cancelAnimationFrame(frame);
  }, [isLimited, rowLimit]);
  return useMemo(
    () => (isLimited ? items.slice(0, rowLimit) : items),
    [isLimited, items, rowLimit],
  );
}
