// Draws the app's icons from cow.svg: node frontend/assets/render.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

async function render(name, size, { share, fill = '#ab1e24', corner = 0 }) {
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * corner}" fill="${fill}"/></svg>`;
  const cow = await sharp(here('cow.svg'), { density: 800 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp(Buffer.from(ground))
    .composite([{ input: cow }])
    .png({ palette: true })
    .toFile(here(name));
}

await render('icon.png', 1024, { share: 0.86 });
await render('adaptive-icon.png', 1024, { share: 0.6, fill: 'none' });
await render('mark.png', 480, { share: 0.86, corner: 0.26 });
await render('favicon.png', 48, { share: 1, corner: 0.22 });
