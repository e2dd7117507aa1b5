// expo-image-manipulator over a real JPEG encoder, and pictures for it to shrink.
import { phone } from './phone';

// Outside jest's module system, which resolves packages as a phone would.
const sharp = process.getBuiltinModule('node:module').createRequire(__filename)(
  'sharp',
);

/** The phone's files hold text, so each stands for a JPEG of the same length. */
const jpegs: Map<string, Buffer> = (globalThis.jpegs ??= new Map());

export const jpegOf = (content: string) => jpegs.get(content)!;

function store(jpeg: Buffer) {
  const content = String(jpegs.size).padEnd(jpeg.length, '.');
  jpegs.set(content, jpeg);
  const uri = `file:///cache/jpeg-${jpegs.size}.jpg`;
  phone.files.set(uri, content);
  return uri;
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri: string) {
    const source = jpegOf(phone.files.get(uri)!);
    let size;
    const context = {
      resize: (to: object) => ((size = to), context),
      release() {},
      async renderAsync() {
        const { data, info } = await sharp(source)
          .resize(size)
          .raw()
          .toBuffer({ resolveWithObject: true });
        return {
          width: info.width,
          height: info.height,
          release() {},
          async saveAsync({ compress }) {
            const jpeg = await sharp(data, { raw: info })
              .jpeg({
                quality: Math.round(compress * 100),
                optimiseCoding: false,
              })
              .toBuffer();
            return { uri: store(jpeg), base64: jpeg.toString('base64') };
          },
        };
      },
    };
    return context;
  },
};

const [WIDTH, HEIGHT] = [3000, 4000];

const grain = (width: number, height: number, sigma: number) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma },
    },
  });

/** Fine detail everywhere, as in a heap of straw: the hardest thing to compress. */
export async function photographFodder() {
  const straw = await grain(WIDTH / 4, HEIGHT / 4, 60)
    .png()
    .toBuffer();
  return store(
    await sharp(straw).resize(WIDTH, HEIGHT).jpeg({ quality: 90 }).toBuffer(),
  );
}

/** 7-point print on an A5 bill that fills a 12-megapixel frame, with a cheap sensor's grain. */
export async function photographBill() {
  const lines = Array.from(
    { length: 40 },
    (_, row) =>
      `<text x="180" y="${240 + row * 90}">${row + 1}. Bajra green fodder, GJ 07 AB ${4821 + row * 37}, gross ${1386 + row * 19} kg, tare 968 kg, Rs ${(8356.5 + row * 83).toFixed(2)}</text>`,
  );
  const paper = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="sans-serif" font-size="48" fill="#223"><rect width="100%" height="100%" fill="#d8d2c0"/>${lines.join('')}</svg>`;
  const noise = await grain(WIDTH, HEIGHT, 20).raw().toBuffer();
  return store(
    await sharp(Buffer.from(paper))
      .composite([
        {
          input: noise,
          raw: { width: WIDTH, height: HEIGHT, channels: 3 },
          blend: 'overlay',
        },
      ])
      .jpeg({ quality: 90 })
      .toBuffer(),
  );
}

/** How closely two pictures agree, pixel by pixel, at the second one's size: 1 is alike. */
export async function likeness(original: Buffer, shrunk: Buffer) {
  const { width, height } = await sharp(shrunk).metadata();
  const [one, other] = await Promise.all(
    [original, shrunk].map((jpeg) =>
      sharp(jpeg).resize(width, height).greyscale().raw().toBuffer(),
    ),
  );
  const mean = one.reduce((sum, value) => sum + value, 0) / one.length;
  const spread = one.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  const error = one.reduce(
    (sum, value, index) => sum + (value - other[index]) ** 2,
    0,
  );
  return { width, height, likeness: 1 - error / spread };
}
