import { useState } from 'react';
import { createFiles } from '../../context/files.js';
import { assignColumn } from '../../core/imports/headings.js';
import { checkFileSize, LIST_EXTENSIONS } from '../../core/imports/limits.js';
import { InputError } from '../../core/InputError.js';
import { readBillFile, readBillRows } from '../../core/purchases/billFile.js';
import { MAX_PURCHASE_LINES } from '../../core/purchases/pricePurchase.js';
import { createBillMatching } from '../../services/purchases/billMatching.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// A choice holds for every row of that name and unit, as for two batches of one product.
const keyOf = ({ name, unit }) => `${unit}/${name}`;

// From choosing a supplier's file to filling the delivery. `matches` are its rows, each with its product if found.
export function useSupplierBill(supplierId) {
  const files = useService(createFiles);
  const matching = useService(createBillMatching);
  const [file, setFile] = useState({});
  const [choices, setChoices] = useState({});
  const update = (changes) => setFile((held) => ({ ...held, ...changes }));
  const rows = file.reading?.rows ?? [];
  const query = useStoreQuery({
    key: ['billMatches', supplierId, rows],
    watch: ['products', 'supplierMatches'],
    read: () => matching.match(rows, supplierId),
  });
  const matches = query.isPlaceholderData
    ? undefined
    : query.data?.map((match) => ({ ...match, ...choices[keyOf(match.row)] }));

  async function read({ name, bytes }, sheet) {
    try {
      const reading = await readBillFile(bytes, name, sheet);
      if (reading.rows.length > MAX_PURCHASE_LINES)
        throw new InputError('purchases.full', { most: MAX_PURCHASE_LINES });
      setFile({ name, bytes, reading, includesGst: reading.includesGst });
    } catch (failure) {
      setFile({ name, bytes, failure });
    }
  }

  async function readChosenFile() {
    const picked = await files.pick({ extensions: LIST_EXTENSIONS });
    if (!picked) return;
    update({ isReading: true });
    checkFileSize(picked.size);
    await read({ name: picked.name, bytes: await picked.read() });
  }

  return {
    file,
    query,
    matches,
    chooseFile: () => readChosenFile().catch((failure) => setFile({ failure })),
    chooseSheet: (sheet) => read(file, sheet),
    assign: (at, field) =>
      update({ reading: readBillRows(file.reading.table, assignColumn(file.reading.columns, at, field)) }),
    setIncludesGst: (includesGst) => update({ includesGst }),
    // A null product leaves the row out.
    choose: (row, product, pack) =>
      setChoices((held) => ({ ...held, [keyOf(row)]: { product, pack, isChosen: true } })),
    fill: (matched) => matching.fill(matched, Boolean(file.includesGst), file.reading.details),
  };
}
