// The icon set has 7,000 icons, in a 1.3 MB font and a table that would be a
// tenth of the first download. A release keeps those named in src/.
const fs = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const ICON_SET = path.join(
  path.dirname(require.resolve('@expo/vector-icons/package.json')),
  'build/vendor/react-native-vector-icons',
);
const GLYPHS = 'glyphmaps/MaterialCommunityIcons.json';
const FONT = 'Fonts/MaterialCommunityIcons.ttf';

/** 'arrow-left', or `arrow-${way}-bold`. */
const QUOTED_NAME = /(?<=['"`])[a-z][a-z\d-]*(-\$\{\w+\}[a-z\d-]*)?(?=['"`])/g;

function usedGlyphs() {
  const source = path.join(__dirname, 'src');
  const names = fs
    .readdirSync(source, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(source, file), 'utf8'))
    .flatMap((code) => code.match(QUOTED_NAME) ?? [])
    .map((name) => name.replace(/\$\{\w+\}/, '\\w+'));
  const isUsed = new RegExp(`^(${[...new Set(names)].join('|')})$`);
  return Object.fromEntries(
    Object.entries(require(path.join(ICON_SET, GLYPHS))).filter(([name]) =>
      isUsed.test(name),
    ),
  );
}

/** Gives pairs of an import's ending and the smaller file to use for it. */
module.exports = async function writeUsedIcons(folder) {
  const glyphs = usedGlyphs();
  const font = await subsetFont(
    fs.readFileSync(path.join(ICON_SET, FONT)),
    String.fromCodePoint(...Object.values(glyphs)),
  );
  fs.mkdirSync(folder, { recursive: true });
  return [
    [GLYPHS, JSON.stringify(glyphs)],
    [FONT, font],
  ].map(([original, content]) => {
    const file = path.join(folder, path.basename(original));
    fs.writeFileSync(file, content);
    return [original, file];
  });
};
