import { startTransition, useEffect, useState } from 'react';

/** False until the first frame has been drawn, so that content below the fold can mount later. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
