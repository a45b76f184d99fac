import pick from 'lodash/pick.js';
import { useEffect } from 'react';
import { cipher } from '../../context/account.js';
import { secretRules } from '../../core/lock/secrets.js';
import { createOwnerPin } from '../../services/lock/ownerPin.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useKeyRouter } from '../scanner/useKeys.js';

// However quickly a PIN is typed, it must never be taken for a scan and shown as a barcode.
const NO_SCANS = { onCode() {}, readsRuns: () => true, passive: true };

// `purpose` is unlock, or allow for one action alone.
export function usePinEntry(purpose, onRight) {
  const ownerPin = useService(createOwnerPin);
  const router = useKeyRouter();
  useEffect(() => router.listen(NO_SCANS), [router]);
  const form = useForm({
    rules: pick(secretRules, 'pin'),
    async onSave(proof) {
      form.reset();
      await (purpose === 'unlock' ? ownerPin.unlock(proof) : ownerPin.prove(proof));
      onRight?.();
    },
  });
  return form;
}

// With a `newPin` among the fields it sets the PIN, and `onSaved` gets the recovery code. Without, it turns it off.
export function usePinChange(fields, onSaved) {
  const ownerPin = useService(createOwnerPin);
  return useForm({
    rules: pick(secretRules, fields),
    onSave: async (values) =>
      onSaved(await (values.newPin ? ownerPin.set(values, cipher.randomBytes) : ownerPin.turnOff(values))),
  });
}
