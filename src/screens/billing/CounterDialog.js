import { useCounterDialog, useDrawsDialogs } from '../../hooks/billing/useCounter.js';
import { CounterQuestion } from './CounterQuestion.js';
import { DiscountDialog } from './DiscountDialog.js';
import { HeldBillsDialog } from './HeldBillsDialog.js';
import { LineDialog } from './LineDialog.js';
import { NewCustomerDialog } from './NewCustomerDialog.js';
import { NewProductDialog } from './NewProductDialog.js';
import { NoteDialog } from './NoteDialog.js';
import { QuickItemDialog } from './QuickItemDialog.js';

const DIALOGS = {
  discount: DiscountDialog,
  held: HeldBillsDialog,
  line: LineDialog,
  newCustomer: NewCustomerDialog,
  newProduct: NewProductDialog,
  note: NoteDialog,
  quickItem: QuickItemDialog,
};

export function CounterDialog({ actions }) {
  const dialog = useCounterDialog();
  useDrawsDialogs();
  if (!dialog) return null;
  const Dialog = dialog.options ? CounterQuestion : DIALOGS[dialog.name];
  return (
    <Dialog
      key={dialog.serial}
      {...dialog}
      actions={actions}
      onAdd={actions.addFromDialog}
      onClose={() => actions.answer()}
    />
  );
}
