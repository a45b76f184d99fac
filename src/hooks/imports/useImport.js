import { useRef, useState } from 'react';
import { createFiles } from '../../context/files.js';
import { assignColumn } from '../../core/imports/headings.js';
import { checkFileSize, LIST_EXTENSIONS } from '../../core/imports/limits.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCustomerImport } from '../../services/imports/customerImport.js';
import { createProductImport } from '../../services/imports/productImport.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const IMPORTERS = { products: createProductImport, customers: createCustomerImport };

// From choosing a `file`, through its `preview`, to the `outcome` or what was `undone`.
// `work` is reading, planning, saving or undoing.
export function useImport(kind) {
  const { t } = useTranslation();
  const importer = useService(IMPORTERS[kind]);
  const files = useService(createFiles);
  const confirm = useConfirm();
  const last = useStoreQuery({
    key: [importer.lastKey],
    watch: [importer.lastKey],
    read: importer.last,
  }).data;
  const [state, setState] = useState({});
  const update = (changes) => setState((held) => ({ ...held, ...changes }));
  const latestPlan = useRef(null);
  const saving = useRef(false);
  const { file, preview } = state;

  // A plan that a later choice has overtaken is dropped, so the counts always belong to the choices shown.
  async function showPlanned(draft) {
    latestPlan.current = draft;
    const plan = await importer.preview(draft.reading, draft.choices);
    if (latestPlan.current === draft) update({ preview: { ...draft, plan }, work: null });
  }

  const failWith = (fallbackKey, changes) => (error) =>
    update({ work: null, failure: { error, fallbackKey }, ...changes });

  async function readSheet(chosen, sheet) {
    setState({ file: chosen, work: 'reading' });
    await showPlanned(await importer.open(chosen.bytes, chosen.name, sheet));
  }

  async function readChosenFile() {
    const picked = await files.pick({ extensions: LIST_EXTENSIONS });
    if (!picked) return;
    setState({ work: 'reading' });
    checkFileSize(picked.size);
    await readSheet({ name: picked.name, bytes: await picked.read() });
  }

  function revise(changes) {
    const draft = { ...preview, ...changes };
    update({ preview: draft, work: 'planning', failure: null });
    return showPlanned(draft).catch(failWith('errors.loadFailed', { preview }));
  }

  function choose(changes) {
    const choices = { ...preview.choices, ...changes };
    const { table, columns } = preview.reading;
    return revise(
      'keepsGroups' in changes
        ? { choices, reading: importer.readRows(table, columns, choices) }
        : { choices },
    );
  }

  async function run() {
    if (saving.current) return;
    saving.current = true;
    update({ work: 'saving', progress: 0, failure: null });
    await importer
      .run(preview.reading, preview.choices, {
        fileName: file.name,
        onProgress: (progress) => update({ progress }),
      })
      .then((outcome) => setState({ outcome }), failWith('errors.saveFailed'));
    saving.current = false;
  }

  async function undo() {
    const agreed = await confirm({
      title: t('imports.undo.title'),
      message: t('imports.undo.message'),
      confirmLabel: t('imports.undo.confirm'),
      tone: 'danger',
    });
    if (!agreed) return;
    update({ work: 'undoing', failure: null });
    await importer.undo().then((undone) => setState({ undone }), failWith('errors.saveFailed'));
  }

  return {
    ...state,
    last,
    fields: importer.fields,
    run,
    undo,
    choose,
    chooseFile: () => readChosenFile().catch(failWith('imports.readFailed')),
    chooseSheet: (sheet) => readSheet(file, sheet).catch(failWith('imports.readFailed')),
    answer: (answers) => choose({ answers: { ...preview.choices.answers, ...answers } }),
    assign(at, field) {
      const { table, columns } = preview.reading;
      return revise({ reading: importer.readRows(table, assignColumn(columns, at, field), preview.choices) });
    },
  };
}
