import { useMemo } from 'react';

/** Returns a copy of a JSON value whose identity changes only when its content does. */
export function useStableValue(value) {
  const json = JSON.stringify(value ?? null);
  return useMemo(() => JSON.parse(json), [json]);
}
