import type { ApiClient } from '@island-ride/core/api';
import sharp from 'sharp';

/** Renders an SVG at its own size, uploads it as an operator would, and returns its `photoUrl`. */
export async function uploadDrawing(api: ApiClient, svg: string): Promise<string> {
  const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
  const file = new File([new Uint8Array(png)], 'drawing.png', { type: 'image/png' });
  return (await api.photos.upload({ file })).photoUrl;
}
