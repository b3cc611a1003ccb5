import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'failed'; value?: undefined; error: unknown }
  | { status: 'loaded'; value: Value };

/** Calls `load`, which must be memoized, and again whenever it changes. Never returns a stale value. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ load: typeof load; state: AsyncValue<Value> }>();
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setSettled({ load, state: { status: 'loaded', value } }),
      (error: unknown) => isCurrent && setSettled({ load, state: { status: 'failed', error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return settled?.load === load ? settled.state : { status: 'loading' };
}
