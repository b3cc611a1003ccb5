import { useEffect, useState } from 'react';
import { loadServiceNames, type ServiceNames } from '../../net/ports/service-names';

/** Null until the table has loaded. */
export function useServiceNames(): ServiceNames | null {
  const [serviceNames, setServiceNames] = useState<ServiceNames | null>(null);
  useEffect(() => {
    void loadServiceNames().then(setServiceNames);
  }, []);
  return serviceNames;
}
