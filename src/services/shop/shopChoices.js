import { createShopProfile } from './shopProfile.js';

const DEFAULTS = { language: 'en', paperWidth: 58 };

// The shop holds the language and paper width last chosen on any device. A new device starts with those, and from
// then on keeps its own.
export function createShopChoices({ store, settings, use }) {
  const shopProfile = use(createShopProfile);
  const seen = {};

  async function reconcile() {
    const shop = await shopProfile.read();
    for (const name of shop ? Object.keys(DEFAULTS) : []) {
      const own = settings.get(name);
      // At first sight, only a choice made before the shop held any counts as new.
      const before = seen[name] ?? (shop[name] === null ? DEFAULTS[name] : own);
      seen[name] = own ?? shop[name] ?? DEFAULTS[name];
      if (own == null) await settings.set({ [name]: seen[name] });
      else if (own !== before) await shopProfile.save({ [name]: own });
    }
  }

  const catchUp = () => reconcile().catch(console.warn);
  const watchers = [
    store.subscribe(({ shops }) => shops && catchUp()),
    settings.subscribe(
      (values) => Object.keys(seen).some((name) => values[name] !== seen[name]) && catchUp(),
    ),
  ];
  const started = catchUp();
  return { ready: () => started, dispose: () => watchers.forEach((unwatch) => unwatch()) };
}
