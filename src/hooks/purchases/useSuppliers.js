import { useState } from 'react';
import { createSuppliers, SUPPLIER_TOPICS } from '../../services/purchases/suppliers.js';
import { createSupplies } from '../../services/purchases/supplies.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const PAGE = 30;

export const useSupplierActions = () => useService(createSuppliers);

export const useSuppliers = () =>
  useStoreQuery({ key: ['suppliers'], watch: SUPPLIER_TOPICS, read: useService(createSuppliers).list });

// With their balance and their timing.
export function useSupplier(supplierId = null) {
  const suppliers = useService(createSuppliers);
  const supplies = useService(createSupplies);
  async function read() {
    const supplier = await suppliers.get(supplierId);
    return supplier && { ...supplier, timing: await supplies.timingOf(supplierId) };
  }
  return useStoreQuery({ key: ['supplier', supplierId], watch: SUPPLIER_TOPICS, read });
}

// Newest first, without what was undone.
export function useSupplierKhata(supplierId) {
  const suppliers = useService(createSuppliers);
  const [limit, setLimit] = useState(PAGE);
  const query = useStoreQuery({
    key: ['supplierKhata', supplierId, limit],
    watch: SUPPLIER_TOPICS,
    read: () => suppliers.entries(supplierId, limit),
  });
  return {
    query,
    entries: query.data?.filter(({ amountPaise }) => amountPaise !== 0),
    showMore: () => query.data?.length === limit && setLimit(limit * 2),
  };
}

// { supplier, paid }: who last brought a product, and the line that it came on.
export function useLastSupply(product) {
  const supplies = useService(createSupplies);
  const query = useStoreQuery({
    key: ['lastSupply', product.id],
    watch: ['purchases', 'suppliers', 'mergedRecords'],
    read: () => supplies.lastOf(product),
  });
  return (!query.isPlaceholderData && query.data) || {};
}
