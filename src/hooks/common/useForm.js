import { useRef, useState } from 'react';
import { useForm as useHookForm, useWatch } from 'react-hook-form';
import { editedValues, readForm, showForm } from '../../core/forms/rules.js';

const fieldError = (cause) => ({ type: 'rule', cause });

function resolve(typed, rules) {
  const { values, errors } = readForm(rules, typed);
  const failed = Object.entries(errors).map(([name, error]) => [name, fieldError(error)]);
  return { values: failed.length ? {} : values, errors: Object.fromEntries(failed) };
}

// `rules` come from core/forms/rules.js, and `initial` holds stored values.
// `onSave(values, edited)` gets parsed values, and `edited` holds just those that the owner changed.
// An edit saves `edited` alone, so that it never undoes what another device or a sale changed meanwhile.
// If it throws an InputError that names a field, the message shows there; anything else is the `failure`.
export function useForm({ rules, initial, onSave }) {
  const [defaultValues] = useState(() => showForm(rules, initial));
  const form = useHookForm({ defaultValues, context: rules, resolver: resolve });
  const shown = useRef(defaultValues);
  const [failure, setFailure] = useState(null);
  const saving = useRef(false);

  async function save(values) {
    try {
      await onSave(values, editedValues(rules, shown.current, values));
    } catch (error) {
      if (error.field in rules) form.setError(error.field, fieldError(error), { shouldFocus: true });
      else setFailure(error);
    }
  }

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    await form
      .handleSubmit(save)()
      .finally(() => (saving.current = false));
  }

  return {
    control: form.control,
    submit,
    failure,
    // Getters, because the library redraws a form for each of these that has been read.
    get dirty() {
      return form.formState.isDirty;
    },
    get busy() {
      return form.formState.isSubmitting;
    },
    isSaving: () => saving.current,
    focus: form.setFocus,
    // Starts again from values as they would be typed, with no errors.
    reset(typed) {
      setFailure(null);
      shown.current = typed ?? shown.current;
      form.reset(typed);
    },
    // Takes the value as it would be typed.
    set: (name, typed) => form.setValue(name, typed, { shouldDirty: true, shouldValidate: true }),
  };
}

// A field as it is typed now, or with no `name` the whole form.
export const useFormValue = (form, name) => useWatch({ control: form.control, name });
