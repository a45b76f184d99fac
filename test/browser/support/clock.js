import { TIME_HEADER } from '../../../src/core/sync/protocol.js';

// The app would otherwise take the server's real time, or ask about the days gone by.
function hearOwnTimeFromServer(header) {
  const { getAllResponseHeaders } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.getAllResponseHeaders = function () {
    return getAllResponseHeaders
      .call(this)
      .replace(new RegExp(`${header}: \\d+`), `${header}: ${Date.now()}`);
  };
  if (location.protocol !== 'http:') return;
  const settings = JSON.parse(localStorage.getItem('deviceSettings'));
  localStorage.setItem('deviceSettings', JSON.stringify({ ...settings, clock: { serverAt: Date.now() } }));
}

/** Makes `time` the true time for this page from its next load. `page.clock` alone gives it a wrong clock. */
export async function travelTo(page, time) {
  await page.clock.setSystemTime(new Date(time));
  await page.addInitScript(hearOwnTimeFromServer, TIME_HEADER);
}
