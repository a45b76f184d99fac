import { FormDialog } from '../../components/common/FormDialog.js';
import { useTaxQuestion } from '../../hooks/returns/useTaxQuestion.js';
import { TaxFields } from '../billing/TaxFields.js';

// Asks what the counter would about goods taken in exchange.
export function TaxQuestion({ line, onAnswer, onClose }) {
  const form = useTaxQuestion(line, onAnswer);
  return (
    <FormDialog form={form} title={line.name} onClose={onClose}>
      <TaxFields form={form} line={line} />
    </FormDialog>
  );
}
