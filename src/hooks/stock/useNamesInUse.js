import { useState } from 'react';
import { namesInUse } from '../../core/catalogue/productList.js';
import { createCatalogue } from '../../services/catalogue/catalogue.js';
import { useService } from '../common/useService.js';

// The shop's categories, brands or units, as they were when the picker appeared.
export function useNamesInUse(field) {
  const catalogue = useService(createCatalogue);
  return useState(() => namesInUse(catalogue.all(), field))[0];
}
