import { startStandInServer } from '../fakes/standInServer.js';
import { openSyncedDevice } from './syncedDevice.js';

// A stand-in server and a shop's first device, synced, with one product. All of it closes with the test `t`.
export async function openSyncedShop(t, serverOptions) {
  const server = await startStandInServer(serverOptions);
  const devices = [];
  t.after(async () => {
    for (const device of devices) await device.close();
    await server.close();
  });

  async function addDevice(options) {
    const device = await openSyncedDevice(server, options);
    devices.push(device);
    await device.signIn();
    return device;
  }

  const device = await addDevice();
  await device.setUpShop();
  const sugar = await device.shop.addProduct({ name: 'Sugar', salePricePaise: 4800, stockMilli: 10_000 });
  await device.sync();
  const sellSugar = (seller = device) => seller.shop.sell([{ product: sugar, qtyMilli: 1000 }]);
  return { server, device, addDevice, sugar, sellSugar };
}
