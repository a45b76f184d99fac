const DEFAULTS = {
  device: null,
  autoPrint: false,
  copies: 1,
  cut: false,
  cashDrawer: false,
  slow: false,
  asImage: false,
  insetWords: false,
  olderImages: false,
  narrowHead: false,
};

// `printer` and `paperWidth` are the two device settings of these names.
export const printerSettingsFrom = (printer, paperWidth) => ({
  ...DEFAULTS,
  ...printer,
  paperWidth: paperWidth ?? 58,
});

export const readPrinterSettings = (settings) =>
  printerSettingsFrom(settings.get('printer'), settings.get('paperWidth'));

export function changePrinterSettings(settings, changes) {
  const { paperWidth, ...printer } = { ...readPrinterSettings(settings), ...changes };
  return settings.set({ paperWidth, printer });
}
