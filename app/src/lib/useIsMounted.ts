import { createContext, useCallback, useContext, useEffect, useRef } from 'react';

/** Portal content can outlive the component that rendered it, as a sheet's does while it animates out. */
export const IsPortalOwnerMountedContext = createContext<() => boolean>(() => true);

/** Returns a stable function that is true while the caller, and the owner of any enclosing portal, is mounted. */
export function useIsMounted(): () => boolean {
  const isPortalOwnerMounted = useContext(IsPortalOwnerMountedContext);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useCallback(() => isMounted.current && isPortalOwnerMounted(), [isPortalOwnerMounted]);
}
