import { DiscountDialog } from './DiscountDialog.js';
import { HeldBillsDialog } from './HeldBillsDialog.js';
import { LineDialog } from './LineDialog.js';
import { NewProductDialog } from './NewProductDialog.js';
import { QuickItemDialog } from './QuickItemDialog.js';
import { SharedCodeDialog } from './SharedCodeDialog.js';

const DIALOGS = {
  discount: DiscountDialog,
  held: HeldBillsDialog,
  line: LineDialog,
  newProduct: NewProductDialog,
  quickItem: QuickItemDialog,
  sharedCode: SharedCodeDialog,
};

export function CounterDialog({ name, onAdded, ...props }) {
  const Dialog = DIALOGS[name];

  function add(item) {
    props.onClose();
    onAdded();
    props.actions.add([item]);
  }

  return <Dialog {...props} onAdd={add} />;
}
