import { useRef, useState } from 'react';
import { createFiles } from '../../context/files.js';
import { customerHeadings } from '../../core/imports/customerColumns.js';
import { readCustomerFile, readCustomerRows } from '../../core/imports/customerFile.js';
import { assignColumn } from '../../core/imports/headings.js';
import { checkFileSize } from '../../core/imports/limits.js';
import { productHeadings } from '../../core/imports/productColumns.js';
import { readProductFile, readProductRows } from '../../core/imports/productFile.js';
import { createCustomerImport, createProductImport } from '../../services/imports/imports.js';
import { useService } from '../common/useService.js';

const EXTENSIONS = ['.csv', '.xlsx', '.xls', '.tsv', '.txt'];

const KINDS = {
  products: {
    fields: productHeadings.fields,
    readFile: readProductFile,
    readRows: readProductRows,
    createImport: createProductImport,
  },
  customers: {
    fields: customerHeadings.fields,
    readFile: readCustomerFile,
    readRows: readCustomerRows,
    createImport: createCustomerImport,
  },
};

// From choosing a file, through its `preview`, to the `outcome`. `work` is reading, planning or saving.
export function useImport(kind) {
  const { fields, readFile, readRows, createImport } = KINDS[kind];
  const importer = useService(createImport);
  const files = useService(createFiles);
  const [state, setState] = useState({});
  const update = (changes) => setState((held) => ({ ...held, ...changes }));
  const latestPlan = useRef(null);
  const saving = useRef(false);
  const { preview } = state;

  // A plan that a later choice has overtaken is dropped, so the counts always belong to the choices shown.
  async function showPlanned(draft) {
    latestPlan.current = draft;
    const plan = await importer.preview(draft.reading, draft.choices);
    if (latestPlan.current === draft) setState({ preview: { ...draft, plan } });
  }

  const failWith = (fallbackKey, changes) => (error) =>
    update({ work: null, failure: { error, fallbackKey }, ...changes });

  async function readChosenFile() {
    const file = await files.pick({ extensions: EXTENSIONS });
    if (!file) return;
    setState({ work: 'reading' });
    checkFileSize(file.size);
    const reading = await readFile(await file.read(), file.name);
    await showPlanned({ fileName: file.name, reading, choices: {} });
  }

  function revise(changes) {
    const draft = { ...preview, ...changes };
    setState({ preview: draft, work: 'planning' });
    return showPlanned(draft).catch(failWith('errors.loadFailed', { preview }));
  }

  async function run() {
    if (saving.current) return;
    saving.current = true;
    setState({ preview, work: 'saving', progress: 0 });
    await importer
      .run(preview.reading, preview.choices, (progress) => update({ progress }))
      .then((outcome) => setState({ outcome }), failWith('errors.saveFailed'));
    saving.current = false;
  }

  return {
    ...state,
    fields,
    run,
    chooseFile: () => readChosenFile().catch(failWith('imports.readFailed')),
    choose: (choices) => revise({ choices: { ...preview.choices, ...choices } }),
    assign(at, field) {
      const { table, columns } = preview.reading;
      return revise({ reading: readRows(table, assignColumn(columns, at, field)) });
    },
  };
}
