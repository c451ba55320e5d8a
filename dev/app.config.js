const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: config } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: config.name,
  slug: config.slug,
  scheme: config.scheme,
  version: config.version,
  userInterfaceStyle: config.userInterfaceStyle,
  extra: config.extra,
  platforms: [...config.platforms, 'web'],
};
