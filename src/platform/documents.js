import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Linking } from 'react-native';
import { ROLL_HEIGHT_MM } from '../core/receipt/printPage.js';

const A4_MM = { width: 210, height: 297 };

const toPoints = (mm) => Math.round((mm * 72) / 25.4);
const pageSize = ({ width, height }) => ({ width: toPoints(width), height: toPoints(height) });

// The name that the customer sees in the chat.
const fileNameFor = (title) => `${title.replace(/[^\w\u0900-\u0d7f]+/g, '-').slice(0, 60)}.pdf`;

export const documents = {
  printRoll: ({ page, rollMm }) =>
    Print.printAsync({ html: page, ...pageSize({ width: rollMm, height: ROLL_HEIGHT_MM }) }),

  async sharePdf({ title, page }) {
    const { uri } = await Print.printToFileAsync({ html: page, ...pageSize(A4_MM) });
    const named = new File(Paths.cache, fileNameFor(title));
    await new File(uri).move(named, { overwrite: true });
    await Sharing.shareAsync(named.uri, { mimeType: 'application/pdf', dialogTitle: title });
  },

  openLink: (url) => Linking.openURL(url),
};
