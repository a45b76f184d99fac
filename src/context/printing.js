import { documents } from '../platform/documents';
import { createPrinterLinks } from '../platform/printerLinks';
import { loadTypeface } from '../platform/typeface';
import { createPrintQueue } from '../services/printing/printQueue.js';

export const createDocuments = () => documents;

export const createPrinting = (services) =>
  createPrintQueue({ ...services, links: createPrinterLinks(), documents, loadTypeface });
