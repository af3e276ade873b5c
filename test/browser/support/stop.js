module.exports = () => global.builtApp.close();
