import sharp, {type OverlayOptions} from 'sharp';
import {drawScene, type PhotoScene, sceneHeight, sceneWidth} from './photoScenes';
import {createRandom} from './random';

const generatedPhotos = new Map<string, Promise<Buffer>>();
let grainLayers: Promise<OverlayOptions[]> | undefined;

/** Gray noise with cells of `cellSize` pixels, which an overlay blend turns into aggregate. */
async function createGrainLayer(cellSize: number, contrast: number): Promise<OverlayOptions> {
  const random = createRandom(cellSize);
  const [width, height] = [Math.ceil(sceneWidth / cellSize), Math.ceil(sceneHeight / cellSize)];
  const pixels = Uint8Array.from({length: width * height}, () =>
    random.nextNumber(128 - contrast, 128 + contrast),
  );
  const {data, info} = await sharp(pixels, {raw: {width, height, channels: 1}})
    .resize(sceneWidth, sceneHeight, {fit: 'fill'})
    .raw()
    .toBuffer({resolveWithObject: true});
  return {input: data, raw: info, blend: 'overlay'};
}

async function renderPhoto(scene: PhotoScene, seed: number): Promise<Buffer> {
  grainLayers ??= Promise.all([
    createGrainLayer(3, 34),
    createGrainLayer(7, 22),
    createGrainLayer(110, 9),
  ]);
  return sharp(Buffer.from(drawScene(scene, seed)))
    .composite(await grainLayers)
    .jpeg({quality: 70})
    .toBuffer();
}

/** Returns a 1,600 × 1,200 JPEG of asphalt. Scenes with one `seed` show the same location. */
export function generatePhoto(scene: PhotoScene, seed: number): Promise<Buffer> {
  const key = `${scene}:${seed}`;
  const photo = generatedPhotos.get(key) ?? renderPhoto(scene, seed);
  generatedPhotos.set(key, photo);
  return photo;
}

/** Returns a PNG of a handwritten stroke on white. */
export function generateSignature(seed: number): Promise<Buffer> {
  const random = createRandom(seed);
  const curves = Array.from({length: 9}, (_, index) => {
    const x = 110 + index * 48;
    return `S ${x + random.nextNumber(-70, 60)} ${random.nextNumber(10, 230)} ${x} ${random.nextNumber(100, 150)}`;
  });
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
      <rect width="100%" height="100%" fill="white"/>
      <path d="M 60 170 ${curves.join(' ')}" fill="none" stroke="#181b1f" stroke-width="4"/>
    </svg>`),
  )
    .png()
    .toBuffer();
}
