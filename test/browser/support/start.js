const tsx = require('tsx/cjs/api');

module.exports = async () => {
  const { startBuiltApp } = tsx.require('../../../dev/builtApp', __filename);
  global.builtApp = await startBuiltApp('development');
  process.env.APP_URL = global.builtApp.url;
};
