import { useController } from 'react-hook-form';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';
import { Banner } from './Banner.js';
import { TextField } from './TextField.js';

// Binds a field of `useForm` to a control that takes { value, onChange, error, ref }. Enter saves.
export function FormField({ form, name, as: Control = TextField, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      error={fieldState.error && errorText(t, fieldState.error.cause)}
      {...props}
    />
  );
}

// Why the save failed, when no single field is to blame.
export function FormFailure({ form }) {
  const { t } = useTranslation();
  return form.failure ? <Banner tone="danger" message={errorText(t, form.failure)} /> : null;
}
