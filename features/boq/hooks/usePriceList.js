import { useListQuery } from '../../../hooks/useRecords';
import { loadPriceList } from '../services/priceRepository';

export function usePriceList() {
  return useListQuery('prices', ['priceList'], loadPriceList);
}
