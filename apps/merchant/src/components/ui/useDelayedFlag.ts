import { useEffect, useState } from 'react';

const A_MOMENT = 300;

/** True once `condition` has held for a moment. Most answers come sooner, and need no spinner. */
export function useDelayedFlag(condition: boolean, delay = A_MOMENT): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), delay);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, delay]);
  return condition && lasted;
}
