import sharp from 'sharp';

/** The mark is pixel art on a square grid of this many cells. */
export const GRID_SIZE = 14;

/** Traces the opaque cells of the image at `imagePath` as SVG path data, one rectangle per run. */
export async function traceMark(imagePath: string): Promise<string> {
  const alphaValues = await sharp(imagePath)
    .resize(GRID_SIZE, GRID_SIZE, { kernel: 'nearest' })
    .extractChannel('alpha')
    .raw()
    .toBuffer();

  let pathData = '';
  for (let rowIndex = 0; rowIndex < GRID_SIZE; rowIndex += 1) {
    const row = alphaValues.subarray(rowIndex * GRID_SIZE, (rowIndex + 1) * GRID_SIZE);
    const bits = Array.from(row, alpha => (alpha > 0 ? '1' : '0')).join('');
    for (const { 0: run, index } of bits.matchAll(/1+/g)) {
      pathData += `M${index},${rowIndex}h${run.length}v1h-${run.length}z`;
    }
  }
  return pathData;
}

/** A mark of `markSize` centred on a square of `canvasSize`. */
interface MarkImage {
  pathData: string;
  canvasSize: number;
  markSize: number;
  color: string;
}

export function createVectorDrawable({ pathData, canvasSize, markSize, color }: MarkImage): string {
  const scale = markSize / GRID_SIZE;
  const offset = (canvasSize - markSize) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSize}dp" android:height="${canvasSize}dp"
    android:viewportWidth="${canvasSize}" android:viewportHeight="${canvasSize}">
    <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${offset}" android:translateY="${offset}">
        <path android:fillColor="${color}" android:pathData="${pathData}" />
    </group>
</vector>
`;
}

/** With `backgroundColor` the image has no alpha channel, as the App Store requires of icons. */
export function renderPng(
  { pathData, canvasSize, markSize, color }: MarkImage,
  backgroundColor?: string,
): Promise<Buffer> {
  const offset = (canvasSize - markSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
    <path transform="translate(${offset} ${offset}) scale(${markSize / GRID_SIZE})" fill="${color}" d="${pathData}"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .flatten(backgroundColor === undefined ? false : { background: backgroundColor })
    .png()
    .toBuffer();
}
