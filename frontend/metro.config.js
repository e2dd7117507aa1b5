const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const writeUsedIcons = require('./metro.icons');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../rules'));

module.exports = writeUsedIcons(path.join(__dirname, 'assets/generated')).then(
  (smallerFiles) => {
    config.resolver.resolveRequest = (context, name, platform) => {
      const [, smaller] =
        smallerFiles.find(([original]) => name.endsWith(original)) ?? [];
      const wanted = smaller && !context.dev ? smaller : name;
      return context.resolveRequest(context, wanted, platform);
    };
    return config;
  },
);
