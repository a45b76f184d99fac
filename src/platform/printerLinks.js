import { AppState, Linking } from 'react-native';
import Classic from 'react-native-bluetooth-classic';
import { addressOf, linkOf } from '../core/receipt/printers.js';
import { connectBle, scanBle } from './printing/bleLink.js';
import { requireBluetooth, requirePermission, requireScanPermission } from './printing/bluetoothAccess.js';
import { connectClassic, pairedClassic, scanClassic } from './printing/classicLink.js';

const CONNECTORS = { classic: connectClassic, ble: connectBle };

// React Native stops its timers while another app is in front, but native calls still answer. So there a job's
// short pauses are passed in asking the Bluetooth module its cheapest question.
function sleep(ms) {
  const untilMs = Date.now() + ms;
  return new Promise((resolve) => {
    const timer = setTimeout(wake, ms);
    const watching = AppState.addEventListener('change', passTime);
    function wake() {
      clearTimeout(timer);
      watching.remove();
      resolve();
    }
    async function passTime() {
      while (AppState.currentState === 'background' && Date.now() < untilMs)
        await Classic.isBluetoothAvailable();
      if (Date.now() >= untilMs) wake();
    }
    passTime();
  });
}

// Leaving the app ends the wait, since no timer would: a phone in a pocket would keep the printer from the others.
function afterQuiet(ms, work) {
  if (AppState.currentState === 'background') {
    work();
    return () => {};
  }
  const timer = setTimeout(work, ms);
  const watching = AppState.addEventListener('change', (state) => state === 'background' && work());
  return () => {
    clearTimeout(timer);
    watching.remove();
  };
}

export function createPrinterLinks() {
  let searches = [];
  let searchNumber = 0;

  // Stopping is refused once Bluetooth is off, and then there is nothing left to stop.
  function stopSearch() {
    searchNumber += 1;
    const stopping = searches.map((stop) => stop().catch(() => {}));
    searches = [];
    return Promise.all(stopping);
  }

  return {
    // A phone lists devices itself. A browser has choosers of its own.
    canSearch: true,
    choosers: [],

    // Reports paired devices at once, then nearby ones until stopSearch().
    async search(onFound) {
      const stopped = stopSearch();
      const mine = searchNumber;
      await stopped;
      await requireBluetooth();
      (await pairedClassic()).forEach(onFound);
      await requireScanPermission();
      if (mine === searchNumber) searches = [scanClassic(onFound), scanBle(onFound)];
    },
    stopSearch,
    sleep,
    afterQuiet,

    async connect(id, onBytes) {
      await requireBluetooth();
      // A search slows a connection, and often breaks it.
      await stopSearch();
      return CONNECTORS[linkOf(id)](addressOf(id), onBytes);
    },

    // What the system can do about a failure. Each resolves to whether it is worth trying again at once.
    remedies: {
      bluetoothOff: () =>
        requirePermission()
          .then(() => Classic.requestBluetoothEnabled())
          .catch(() => false),
      permissionDenied: () => Linking.openSettings().then(() => false),
      locationNeeded: () => Linking.openSettings().then(() => false),
    },
  };
}
