import { useEffect, useState } from 'react';

import { useDevice } from '../../ui/DeviceContext';

const CLOCK_INTERVAL_MS = 30_000;

export function useCurrentTime(): Date {
  const { getNow } = useDevice();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getNow]);
  return now;
}
