// The whole app as Android draws it, on real SQLite, and with the real server in a process of its own.
import './realViews.js';
import { phone } from './bluetooth.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Dimensions, TextInput } from 'react-native';
import { App } from '../../../App.js';
import '../../../src/context/backgroundSync';
import { createDeviceSession } from '../../../src/context/deviceSession.js';
import { parseOwnerLink } from '../../../src/core/sync/protocol.js';
import { openDatabase } from '../../../src/platform/database.js';
import { deleteAllData } from '../../../src/services/session/accountActions.js';
import { createSession } from '../../../src/services/session/session.js';
import { openDeviceSettings } from '../../../src/services/settings/deviceSettings.js';
import { createShopProfile } from '../../../src/services/shop/shopProfile.js';
import { createSyncEngine } from '../../../src/services/sync/syncEngine.js';
import { createMemoryStorage, openTestShop, shopActions } from '../../support/testShop.js';

export const server = { ownerLink: null };
let isOnline;

async function overLoopback(config) {
  const sending = request(axios.getUri(config), {
    method: config.method,
    headers: config.headers.toJSON(),
    agent: false,
  });
  const [reply] = await once(sending.end(config.data), 'response');
  return { config, status: reply.statusCode, headers: reply.headers, data: await text(reply) };
}

export const setOnline = (isConnected) =>
  act(() => {
    isOnline = isConnected;
    NetInfo.addEventListener.mock.lastCall?.[0]({ isConnected });
  });

async function signIn(session) {
  const { origin, secret } = parseOwnerLink(server.ownerLink);
  await session.start();
  await session.signInByLink(origin, secret);
  const { services } = session.state.get();
  const sync = async () => expect(await services.use(createSyncEngine).sync()).toBeNull();
  return { ...services, ...shopActions(services), session, sync };
}

/** Another device of the shop, with the app's services and no screens. The phone's network is not its own. */
export const openOtherDevice = () =>
  signIn(
    createSession({
      storage: createMemoryStorage(),
      secrets: createMemoryStorage(),
      adapter: overLoopback,
      deleteDatabase: async () => {},
      openShop: async (name, more) =>
        openTestShop({
          ...more,
          shop: null,
          clock: Date,
          database: await openDatabase(more.device.deviceCode + name),
        }),
    }),
  );

/** Opens the app on Billing, signed in to a synced shop that holds what is given. */
export async function openApp({ shop, products = [], customers = [], fill } = {}) {
  const services = await signIn(createDeviceSession(await openDeviceSettings(AsyncStorage)));
  await services.use(createShopProfile).save({ name: 'Ganesh Kirana', stateCode: '27', ...shop });
  const saved = {
    products: await services.addProducts(products),
    customers: await Promise.all(customers.map(services.addCustomer)),
  };
  await fill?.(services, saved);
  await services.sync();
  await services.session.close();
  await render(<App />);
  await screen.findByText('Ganesh Kirana');
  await waitFor(() => expect(NetInfo.addEventListener).toHaveBeenCalled());
  return saved;
}

/** Gives each test of the file a newly installed app on this version of Android, and an empty server. */
export function installOnAndroid(apiLevel) {
  const folder = mkdtempSync(join(tmpdir(), 'android-test-'));
  let child;

  beforeAll(async () => {
    const window = { width: 390, height: 844, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
    axios.defaults.adapter = (config) =>
      isOnline ? overLoopback(config) : Promise.reject(new Error('Network Error'));
    const env = { PORT: '0', DATA_DIR: join(folder, 'data'), RATE_LIMITS: 'off', BACKUPS: 'off' };
    child = spawn(process.execPath, [require.resolve('../../../server/main.js')], { env });
    [server.ownerLink] = /http\S+/.exec((await once(child.stdout, 'data'))[0]);
  });

  beforeEach(async () => {
    isOnline = true;
    phone.reset({ apiLevel });
    for (const source of [NetInfo, AppState]) source.addEventListener.mockClear();
    await AsyncStorage.clear();
    await deleteAllData((await openOtherDevice()).session);
  });

  afterAll(async () => {
    if (child.kill()) await once(child, 'exit');
    rmSync(folder, { recursive: true, force: true });
  });
}

/** As on a phone, every view above the element may take the touch first. */
export async function touch(element) {
  // A hand is slower than the hidden scanner field is to take the focus.
  await waitFor(() => {
    const wantsFocus = screen.queryAllByTestId('scanner-field', { includeHiddenElements: true }).length > 0;
    expect(wantsFocus && !TextInput.State.currentlyFocusedInput()).toBe(false);
  });
  const event = { target: element, nativeEvent: { touches: [] }, touchHistory: {} };
  for (let view = element.parent; view; view = view.parent) {
    if (view.props.onStartShouldSetResponderCapture?.(event))
      throw new Error(`${view.type} swallowed the tap`);
  }
  await userEvent.press(element);
}

/** Of several with that name, the last is on top. */
export const tap = async (name, role = 'button') =>
  touch((await screen.findAllByRole(role, { name, disabled: false })).at(-1));

export async function type(label, value) {
  const field = await screen.findByLabelText(label);
  const nativeEvent = { text: value, eventCount: field.props.mostRecentEventCount + 1 };
  await act(() => field.props.onChange({ nativeEvent }));
}

export const expectText = (testID, wanted) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(wanted));
