export default {
  name: 'Retail Shop Billing',
  slug: 'retail-shop-billing',
  platforms: ['android', 'web'],
  userInterfaceStyle: 'light',
  android: { package: 'app.retailshopbilling', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  extra: {
    serverUrl: process.env.SERVER_URL,
    googleClientId: process.env.GOOGLE_CLIENT_ID,
  },
};
