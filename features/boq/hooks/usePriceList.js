import { useListQuery } from '../../../hooks/useRecords';
import { getSteelRate, loadPriceList } from '../services/priceRepository';

export function usePriceList() {
  return useListQuery('prices', ['priceList'], loadPriceList);
}

/** Returns the user's rate in baht per kg for the main steel of `tool`, or null while it loads or if it is unknown. */
export function useSteelRate(tool) {
  const priceList = usePriceList().data;
  return priceList ? getSteelRate(priceList, tool) : null;
}
