import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { CameraScanner } from '../scanner/CameraScanner.js';

// Opens the camera for one barcode.
export function ScanButton({ onCode }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function take(code) {
    setOpen(false);
    onCode(code);
  }

  return (
    <>
      <IconButton
        icon="barcode-outline"
        tone="primary"
        label={t('products.scan')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('products.scan')} onClose={() => setOpen(false)}>
          <CameraScanner onCode={take} />
        </Dialog>
      )}
    </>
  );
}
