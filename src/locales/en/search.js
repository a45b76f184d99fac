export const voice = {
  start: 'Search by voice',
  stop: 'Stop listening',
  starting: 'One moment…',
  listening: 'Listening…',
  language: 'Language you speak',
  languages: { hi: 'Hindi', en: 'English' },
  example: 'Say, for example, “{{order}}”',
  exampleOrder: 'two Maggi and half a kilo sugar',
  dismiss: 'Hide this hint',
  actions: { start: 'Speak now', download: 'Download', openSettings: 'Open settings' },
  hints: {
    silence: 'Nothing was heard. Try again, closer to the mic.',
    failed: 'Voice search stopped working. Try again, or type.',
    needsDownload:
      'Download {{language}} once, and voice search works without internet. Your voice stays on this device.',
    downloading: '{{language}} is downloading. Type for now, and try the mic again in a few minutes.',
    downloaded: '{{language}} is ready.',
    downloadFailed: '{{language}} could not be downloaded. Check the internet and try again.',
    noLanguage:
      'This device cannot understand {{language}} by itself, and this app never sends your voice away. Try the other language, or the mic on your keyboard.',
    noMicrophone:
      'The microphone could not be used. Check that it is connected and that no call is using it.',
    unsupported:
      'This device cannot understand speech by itself, and this app never sends your voice away. Type, or use the mic on your keyboard: “2 Maggi and 1 kg sugar” works there too.',
    denied: 'Voice search needs the microphone. Allow it in this app’s settings.',
    deniedInBrowser: 'Voice search needs the microphone. Allow it in the browser’s settings for this site.',
  },
};

export const order = {
  title: 'Check this order',
  empty: 'Every item was removed. Type or say the order again.',
  add_one: 'Add {{count}} item',
  add_other: 'Add {{count}} items',
  leftOut: 'Not found, and left out: {{names}}',
  addNone: 'Add to bill',
  change: 'Change {{name}}',
  remove: 'Leave out {{name}}',
  quantityOf: 'Quantity of {{name}}',
  amountOf: 'Rupees’ worth of {{name}}',
  checkQuantity: 'This may not be the amount asked for. Check the quantity.',
  noMatch: 'No match for “{{name}}”',
  onlyNear: 'No match for “{{name}}”. Did you mean:',
  didYouMean: 'Did you mean {{name}}?',
  looking: 'Looking for “{{name}}”…',
  choose: 'Choose',
  addProduct: 'Add product',
  chooseFor: 'Which “{{name}}”?',
  searchOther: 'Search for another product',
};
