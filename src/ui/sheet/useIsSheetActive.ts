import { useEffect, useState } from 'react';

import { useSheetPhase } from './sheetContexts';

/** True from after the sheet's first frame until it closes. A preview waits for it, so that it delays no opening. */
export function useIsSheetActive(): boolean {
  const phase = useSheetPhase();
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setIsDrawn(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isDrawn && phase === 'open';
}
