import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { fill, press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createExpenses } from '../../services/expenses/expenses.js';
import { ExpenseFormScreen } from './ExpenseFormScreen.js';
import { ExpensesScreen } from './ExpensesScreen.js';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

async function openDateChoice(answer) {
  DateTimePickerAndroid.open.mockImplementation(answer);
  await renderScreens(await openTestShop(), { Expenses: ExpensesScreen, ExpenseForm: ExpenseFormScreen });
  await press('Add expense');
  await press('Date: Today, 6 Jan 2027');
}

test("an expense takes its date from Android's own dialog, which stops at today", async () => {
  await openDateChoice(({ onValueChange }) => onValueChange({}, new Date(2027, 0, 2, 12)));
  expect(DateTimePickerAndroid.open.mock.lastCall[0].maximumDate).toEqual(new Date(2027, 0, 6, 12));
  await fill('Amount', '60');
  await press('Tea and snacks', 'radio');
  await press('Save');
  expect(await screen.findByText('2 Jan · Cash')).toBeOnTheScreen();
  expect(screen.getByTestId('monthExpenses')).toHaveTextContent('₹60.00');
});

test('dismissing the dialog keeps the date', async () => {
  await openDateChoice(({ onDismiss }) => onDismiss());
  expect(screen.getByRole('button', { name: 'Date: Today, 6 Jan 2027' })).toBeOnTheScreen();
});

test("if the dialog fails, the app's calendar opens instead", async () => {
  await openDateChoice(({ onError }) => onError(new Error('No activity')));
  await press('3 Jan 2027');
  expect(await screen.findByRole('button', { name: 'Date: 3 Jan 2027' })).toBeOnTheScreen();
});

test('an edit keeps an amount that another device corrected while the form was open', async () => {
  const shop = await openTestShop();
  const expenses = shop.use(createExpenses);
  const { id } = await expenses.save({ day: '2027-01-06', category: 'rent', amountPaise: 100, mode: 'cash' });
  await renderScreens(shop, { Expenses: ExpensesScreen, ExpenseForm: ExpenseFormScreen });
  await press(/Rent/);
  await fill('Note', 'January');
  await act(() => expenses.save({ id, amountPaise: 900 }));
  await press('Save');
  await screen.findByText('6 Jan · Cash · January');
  expect(screen.getByTestId('monthExpenses')).toHaveTextContent('₹9.00');
});
