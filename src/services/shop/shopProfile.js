const BLANK_SHOP = { gstRegistered: false, composition: false };

export function createShopProfile({ store, clock, device }) {
  const read = (reader = store) => reader.row('shops', device.accountId);
  return {
    read,
    save: (values) =>
      store.write(async (tx) => {
        const start = (await read(tx)) ? {} : { ...BLANK_SHOP, createdAt: clock.now() };
        const [shop] = await tx.save('shops', [{ ...start, ...values, id: device.accountId }]);
        return shop;
      }),
  };
}
