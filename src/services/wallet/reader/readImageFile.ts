import type { ImageFiles } from '../ports';
import { readPayloads, type ReadOptions } from './readPayloads';

/** Reads the app's copy of a picture at `uri`, and deletes that copy whatever the outcome. */
export async function readImageFile(
  imageFiles: ImageFiles,
  uri: string,
  options: ReadOptions,
): Promise<string[]> {
  try {
    const image = await imageFiles.open(uri);
    return await readPayloads(image, options).finally(() => image.release());
  } finally {
    imageFiles.deleteCopy(uri);
  }
}
