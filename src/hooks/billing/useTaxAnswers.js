import pickBy from 'lodash/pickBy.js';
import { useProductActions } from '../products/useProductActions.js';

const answersIn = (edited) =>
  pickBy(edited, (value, name) => value !== null && ['gstRateBp', 'taxBasis', 'mrpPaise'].includes(name));

// What a line's tax needed is kept with its product, so that it is asked only once.
export function useTaxAnswers({ productId, packId }) {
  const products = useProductActions();

  async function saveToProduct(answers) {
    if (!productId || Object.keys(answers).length === 0) return;
    const { mrpPaise, ...facts } = answers;
    if (mrpPaise && packId) await products.setPackMrp(productId, packId, mrpPaise);
    await products.update(productId, packId ? facts : answers);
  }

  return { answersIn, saveToProduct };
}
