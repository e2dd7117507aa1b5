const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ALL_GLYPHS =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
const GENERATED = path.resolve(__dirname, '../.cache/metro');
const USED_GLYPHS = path.join(GENERATED, 'glyphs.json');

/** 'arrow-left', or `arrow-${way}-bold`. */
const QUOTED_NAME = /(?<=['"`])[a-z][a-z\d-]*(-\$\{\w+\}[a-z\d-]*)?(?=['"`])/g;

/**
 * The table of all 7,000 icon names would be a tenth of the first download, so
 * a release keeps only those that stand in quotes somewhere in src/.
 */
function writeUsedGlyphs() {
  const source = path.join(__dirname, 'src');
  const names = fs
    .readdirSync(source, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(source, file), 'utf8'))
    .flatMap((code) => code.match(QUOTED_NAME) ?? [])
    .map((name) => name.replace(/\$\{\w+\}/, '\\w+'));
  const isUsed = new RegExp(`^(${[...new Set(names)].join('|')})$`);
  const used = Object.entries(require(ALL_GLYPHS)).filter(([name]) =>
    isUsed.test(name),
  );
  fs.mkdirSync(GENERATED, { recursive: true });
  fs.writeFileSync(USED_GLYPHS, JSON.stringify(Object.fromEntries(used)));
}

writeUsedGlyphs();

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../rules'), GENERATED);
config.resolver.resolveRequest = (context, name, platform) =>
  !context.dev && name.endsWith('glyphmaps/MaterialCommunityIcons.json')
    ? { type: 'sourceFile', filePath: USED_GLYPHS }
    : context.resolveRequest(context, name, platform);

module.exports = config;
