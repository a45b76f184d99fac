import { useImperativeHandle, useRef, useState } from 'react';
import { useForm } from '../common/useForm.js';

// The dialog in which a delivery or a count takes one product's figures. It is given `key` and `ref`.
// `open` takes { product } and whatever else the dialog needs, which is then `opened`.
// `finish` saves it if it is open, and resolves to false if what is typed there can't be saved.
export function useLineDialog() {
  const ref = useRef(null);
  const [{ key, ...opened }, setOpened] = useState({ product: null, key: 0 });
  const open = (next) => setOpened((last) => ({ ...next, key: last.key + 1 }));
  return {
    opened,
    key,
    ref,
    open,
    close: () => open({ product: null }),
    finish: () => ref.current?.finish() ?? true,
  };
}

// `useForm` for that dialog.
export function useLineDialogForm({ ref, onSave, ...options }) {
  const saving = useRef(null);
  const form = useForm({ ...options, onSave: (values) => (saving.current = onSave(values)) });
  useImperativeHandle(ref, () => ({
    async finish() {
      // This returns at once if Enter has begun a save already, so that one is waited for below.
      await form.submit();
      if (!saving.current) return false;
      return saving.current.then(
        () => true,
        () => false,
      );
    },
  }));
  return form;
}
