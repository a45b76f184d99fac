import { PrinterScreen } from '../../screens/printing/PrinterScreen.js';
import { PrintingHost } from '../../screens/printing/PrintingHost.js';

export const printingScreens = { Printer: () => PrinterScreen };

export const printingBackground = [PrintingHost];
