import { useMemo } from 'react';
import { namesInUse } from '../../core/products/productList.js';
import { useCatalogue } from '../common/useCatalogue.js';

// The shop's categories, brands or units.
export function useNamesInUse(field) {
  const { catalogue, state } = useCatalogue();
  return useMemo(() => (state.loaded ? namesInUse(catalogue.all(), field) : []), [catalogue, state, field]);
}
