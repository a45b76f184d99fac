import { useCatalogue } from '../common/useCatalogue.js';

// `product` is missing once `loaded` only if it was deleted, or never was.
export function useProduct(productId) {
  const { catalogue, state } = useCatalogue();
  return { product: catalogue.get(productId), loaded: state.loaded };
}
