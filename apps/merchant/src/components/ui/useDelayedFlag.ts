import { useEffect, useState } from 'react';

const A_MOMENT = 300;

/** True once `condition` has held for a moment. Most answers come sooner, and need no spinner. */
export function useDelayedFlag(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), A_MOMENT);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && lasted;
}
