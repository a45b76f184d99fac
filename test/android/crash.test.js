import { fireEvent, screen } from '@testing-library/react-native';
import { ShopNavigator } from '../../src/navigation/ShopNavigator.js';
import { openTestShop } from '../support/testShop.js';
import { press, renderInShop } from './support/renderShop.js';

jest.mock('../../src/navigation/later.js', () => ({ background: [] }));
jest.mock('../../src/screens/payment/PaymentForm.js', () => ({
  PaymentForm() {
    throw new Error('a broken screen');
  },
}));

test('a screen that crashes offers a way back to Billing, with the cart intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const shop = await openTestShop();
  await shop.addProduct({ name: 'Sugar 1kg', salePricePaise: 4800 });
  await renderInShop(shop, <ShopNavigator />);
  await fireEvent.press(await screen.findByTestId('product-card'));
  await press('Pay');
  await screen.findByText(/a broken screen/);

  await press('Back to Billing');
  expect(await screen.findByTestId('cart-total')).toHaveTextContent('₹48.00');
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
