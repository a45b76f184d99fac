import { LOGO_PIXELS } from '../core/receipt/logo.js';
import { documents } from '../platform/documents';
import { pickPng } from '../platform/photos';
import { createPrinterLinks } from '../platform/printerLinks';
import { fonts } from '../platform/typeface';
import { createPrintQueue } from '../services/printing/printQueue.js';

export const createDocuments = () => documents;

export const createLogoPicker = () => ({ pickLogo: () => pickPng(LOGO_PIXELS) });

export const createPrinting = (services) =>
  createPrintQueue({ ...services, links: createPrinterLinks(), documents, fonts });
