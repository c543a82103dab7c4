const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Keeps the file watcher out of the server's virtual environment and of generated output.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.venv|\.mypy_cache|\.hypothesis|__pycache__|test-results)([\\/].*)?$/,
];

module.exports = config;
