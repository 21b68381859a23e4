const { expo } = require('../app/app.json');

const productionConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../app/assets/'));

module.exports = {
  ...productionConfig,
  name: 'Kaurimi Dev',
  slug: 'kaurimi-dev',
  scheme: 'kaurimi-dev',
  ios: { ...productionConfig.ios, bundleIdentifier: 'app.kaurimi.dev' },
  android: { ...productionConfig.android, package: 'app.kaurimi.dev' },
};
