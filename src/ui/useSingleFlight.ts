import { useRef } from 'react';

/** Wraps an async handler so that a double tap runs it once: calls made while it runs are dropped. */
export function useSingleFlight<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<void>,
): (...parameters: Parameters) => void {
  const isRunning = useRef(false);
  return (...parameters) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void handler(...parameters).finally(() => {
      isRunning.current = false;
    });
  };
}
