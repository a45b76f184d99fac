import { createProducts } from '../../services/products/products.js';
import { useService } from '../common/useService.js';

// { add(fields), update(id, patch), remove(id) }
export const useProductActions = () => useService(createProducts);
