import { ENTITLEMENT_SETTING, hasPro } from '../domain/entitlement';
import { clockSlice } from '../store/clockSlice';
import { useDeviceSetting } from '../store/deviceSettings';
import { useAppSelector } from '../store/hooks';

/** Undefined until the stored entitlement has been read. */
export function useHasPro(): boolean | undefined {
  const [entitlement] = useDeviceSetting(ENTITLEMENT_SETTING);
  return useAppSelector((state) =>
    entitlement === undefined
      ? undefined
      : hasPro(entitlement, clockSlice.selectors.selectNow(state)),
  );
}
