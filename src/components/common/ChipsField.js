import { Chips } from './Chips.js';
import { Field } from './Field.js';

export function ChipsField({ label, error, hint, options, value, onChange, ref }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Chips ref={ref} label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
