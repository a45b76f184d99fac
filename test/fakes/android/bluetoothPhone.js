// The native halves of react-native-bluetooth-classic and react-native-ble-plx, written from their Java.
// The libraries' own JavaScript runs on top. No real phone has confirmed them.

const ANDROID_12 = 31;
const PERMISSIONS = {
  scan: 'android.permission.BLUETOOTH_SCAN',
  connect: 'android.permission.BLUETOOTH_CONNECT',
  location: 'android.permission.ACCESS_FINE_LOCATION',
};

const coded = (code) => Object.assign(new Error(code), { code });
const bleError = (errorCode) => new Error(JSON.stringify({ errorCode }));
const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');

function classicModule(phone) {
  const sockets = new Map();
  const toMap = ({ name, address, bonded = false, type = 'CLASSIC', majorClass = 0 }) => ({
    name: name ?? address,
    address,
    id: address,
    bonded,
    type,
    deviceClass: { deviceClass: majorClass, majorClass },
    extra: {},
  });
  function radio(permission) {
    if (!phone.enabled) throw coded('BLUETOOTH_NOT_ENABLED');
    if (permission) phone.enforce(permission);
  }
  function socketOf(address) {
    radio();
    if (!sockets.get(address)?.link.isOpen()) throw coded('NOT_CURRENTLY_CONNECTED');
    return sockets.get(address);
  }
  return {
    addListener() {},
    removeListener() {},
    async isBluetoothAvailable() {
      phone.onAsked?.();
      return phone.hasAdapter;
    },
    isBluetoothEnabled: async () => phone.enabled,
    async requestBluetoothEnabled() {
      phone.enforce('connect');
      if (!phone.agreesToEnable) throw new Error('User did not enable Bluetooth');
      return (phone.enabled = true);
    },
    async getBondedDevices() {
      radio('connect');
      return phone.classic.filter(({ bonded }) => bonded).map(toMap);
    },
    async startDiscovery() {
      radio('scan');
      const found = phone.canSeeNearby() ? phone.classic.filter(({ bonded }) => !bonded).map(toMap) : [];
      found.forEach((device) => phone.emit('DEVICE_DISCOVERED', { eventType: 'DEVICE_DISCOVERED', device }));
      return new Promise((resolve) => (phone.endDiscovery = () => resolve(found)));
    },
    async cancelDiscovery() {
      radio('scan');
      phone.endDiscovery?.();
      phone.endDiscovery = null;
      return true;
    },
    async connectToDevice(address, { connectionType }) {
      radio('connect');
      const device = phone.classic.find((known) => known.address === address);
      const socket = { heard: [], binary: connectionType === 'binary' };
      socket.link = device.printer.connect((bytes) => socket.heard.push(...bytes));
      sockets.set(address, socket);
      return toMap(device);
    },
    async writeToDevice(address, base64) {
      socketOf(address).link.write(Buffer.from(base64, 'base64'));
      return true;
    },
    // Android's Base64.DEFAULT ends with a line feed. A delimited connection waits for one from the printer.
    async readFromDevice(address) {
      const { heard, binary } = socketOf(address);
      if (!binary) return null;
      return heard.length > 0 ? `${toBase64(heard.splice(0))}\n` : '';
    },
    async disconnectFromDevice(address) {
      socketOf(address).link.close();
      return true;
    },
  };
}

function bleModule(phone) {
  const connections = new Map();
  function connectionOf(id) {
    if (!connections.get(id)?.link.isOpen()) throw bleError(205);
    return connections.get(id);
  }
  function servicesOf(id) {
    const { discovered, device } = connectionOf(id);
    if (!discovered) throw bleError(303);
    return device.services;
  }
  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    addListener() {},
    removeListeners() {},
    createClient() {},
    async startDeviceScan() {
      phone.enforce('scan');
      if (!phone.canSeeNearby()) return phone.emit('ScanEvent', [bleError(101).message, null]);
      phone.bleScanning = true;
      for (const { id, name, services } of phone.ble) {
        phone.emit('ScanEvent', [
          null,
          { id, name: null, localName: name, serviceUUIDs: Object.keys(services) },
        ]);
      }
    },
    stopDeviceScan: async () => void (phone.bleScanning = false),
    isDeviceConnected: async (id) => connections.get(id)?.link.isOpen() ?? false,
    async connectToDevice(id, { requestMTU = 23 }) {
      phone.enforce('connect');
      const device = phone.ble.find((known) => known.id === id);
      const connection = { device, mtu: Math.min(requestMTU, device.mtu) };
      connection.link = device.printer.connect((bytes) => {
        if (connection.watch) phone.emit('ReadEvent', [null, { value: toBase64(bytes) }, connection.watch]);
      });
      connections.set(id, connection);
      return { id, mtu: connection.mtu };
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      connectionOf(id).discovered = true;
      return { id };
    },
    servicesForDevice: async (id) => Object.keys(servicesOf(id)).map((uuid) => ({ uuid })),
    characteristicsForDevice: async (id, service) => servicesOf(id)[service],
    monitorCharacteristicForDevice(id, _service, _uuid, transactionId) {
      connectionOf(id).watch = transactionId;
      return new Promise(() => {});
    },
    async writeCharacteristicForDevice(id, service, uuid, base64, withResponse) {
      const found = servicesOf(id)[service]?.find((characteristic) => characteristic.uuid === uuid);
      if (!found?.[withResponse ? 'isWritableWithResponse' : 'isWritableWithoutResponse'])
        throw bleError(401);
      // What doesn't fit the MTU is lost without a word.
      const { link, mtu } = connectionOf(id);
      link.write(Buffer.from(base64, 'base64').subarray(0, mtu - 3));
      return found;
    },
    async cancelDeviceConnection(id) {
      connectionOf(id).link.close();
      return { id };
    },
  };
}

export function createBluetoothPhone(emit) {
  const phone = {
    emit,

    reset: (changes) =>
      Object.assign(
        phone,
        { apiLevel: 34, hasAdapter: true, enabled: true, agreesToEnable: true, refuses: [], onAsked: null },
        { asked: [], granted: [], crashes: [], classic: [], ble: [], endDiscovery: null, bleScanning: false },
        changes,
      ),

    // PermissionsAndroid.requestMultiple. An Android that predates a permission refuses it.
    async requestMultiple(permissions) {
      const answers = permissions.map((permission) => {
        const name = Object.keys(PERMISSIONS).find((key) => PERMISSIONS[key] === permission);
        const allowed =
          !phone.refuses.includes(name) && (name === 'location' || phone.apiLevel >= ANDROID_12);
        if (!phone.asked.includes(name)) phone.asked.push(name);
        if (allowed) phone.granted.push(name);
        return [permission, allowed ? 'granted' : 'never_ask_again'];
      });
      return Object.fromEntries(answers);
    },

    // The Classic library doesn't catch a SecurityException, so on a phone this ends the app.
    enforce(name) {
      if (phone.apiLevel < ANDROID_12 || phone.granted.includes(name)) return;
      phone.crashes.push(name);
      throw new Error('SecurityException');
    },

    canSeeNearby: () => phone.apiLevel >= ANDROID_12 || phone.granted.includes('location'),
  };
  phone.reset();
  return Object.assign(phone, {
    modules: { RNBluetoothClassic: classicModule(phone), BlePlx: bleModule(phone) },
  });
}
