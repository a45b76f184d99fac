const FRAME_ID = 'print-frame';
const MM_PER_PIXEL = 25.4 / 96;

// expo-print would print the app's own page, so the document gets a frame to itself.
// The frame stays until the next one, because on a phone print() returns while the dialog is still reading it.
async function loadFrame(page) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: page, tabIndex: -1 });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; left: -300mm; top: 0; width: 210mm; height: 1px; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  return frame.contentWindow;
}

// Save as PDF names the file after the outer page.
function printAs(title, view) {
  const appTitle = document.title;
  document.title = title;
  view.print();
  document.title = appTitle;
}

export const documents = {
  // One page exactly as long as the slip, so that no paper is wasted.
  async printRoll({ title, page, rollMm }) {
    const view = await loadFrame(page);
    const heightMm = Math.ceil(view.document.body.offsetHeight * MM_PER_PIXEL) + 2;
    const size = view.document.createElement('style');
    size.textContent = `@page { size: ${rollMm}mm ${Math.max(heightMm, rollMm + 1)}mm }`;
    view.document.head.append(size);
    printAs(title, view);
  },

  sharePdf: async ({ title, page }) => printAs(title, await loadFrame(page)),

  openLink: async (url) => void window.open(url, '_blank', 'noopener'),
};
