import { useState } from 'react';
import { createFiles } from '../../context/files.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createExports } from '../../services/imports/exports.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

// Each action resolves to true once the file is handed over, or to false after saying what went wrong.
export function useExports() {
  const { t } = useTranslation();
  const exports = useService(createExports);
  const files = useService(createFiles);
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function save(makeFile) {
    setBusy(true);
    try {
      await files.save(await makeFile());
      return true;
    } catch (error) {
      toast.fail(error, 'imports.exportFailed');
      return false;
    } finally {
      setBusy(false);
    }
  }

  return {
    busy,
    exportProducts: () => save(() => exports.products(t)),
    saveTemplate: (kind) => save(() => exports.template(t, kind)),
    // The first row holds the headings. See core/exports/cells.js for amounts and codes.
    saveCsv: (baseName, rows) => save(() => exports.csv(baseName, rows)),
  };
}
