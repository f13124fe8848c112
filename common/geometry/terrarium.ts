/** The Terrarium encoding holds an elevation in the red, green and blue bytes of a pixel. */
const TERRARIUM_OFFSET_M = 32768;

export function writeTerrariumPixel(
  pixels: Uint8Array | Uint8ClampedArray,
  offset: number,
  elevationM: number,
): void {
  const value = (elevationM + TERRARIUM_OFFSET_M) * 256;
  pixels[offset] = (value >> 16) & 255;
  pixels[offset + 1] = (value >> 8) & 255;
  pixels[offset + 2] = value & 255;
}

export function decodeTerrariumPixels(
  pixels: ArrayLike<number>,
  channelCount: number,
): Float32Array {
  return new Float32Array(pixels.length / channelCount).map((_, index) => {
    const offset = index * channelCount;
    return (
      pixels[offset] * 256 +
      pixels[offset + 1] +
      pixels[offset + 2] / 256 -
      TERRARIUM_OFFSET_M
    );
  });
}
