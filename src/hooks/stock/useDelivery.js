import { withProducts } from '../../core/stock/lines.js';
import { valueAtCost } from '../../core/stock/valuation.js';
import { createDelivery, OPEN_DELIVERY } from '../../services/stock/delivery.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// Each of `lines` has its product, and its value at the new cost.
export function useDelivery() {
  const delivery = useService(createDelivery);
  const { catalogue, state } = useCatalogue();
  const query = useStoreQuery({ key: ['delivery'], watch: [OPEN_DELIVERY], read: delivery.draft });
  const lines = withProducts(state.loaded && query.data ? query.data.lines : [], catalogue.get).map(
    (line) => ({
      ...line,
      valuePaise: valueAtCost({ ...line.product, ...line.prices }, line.qtyMilli),
    }),
  );
  return { delivery, query, lines };
}
