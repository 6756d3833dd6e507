import { createReadStream } from 'node:fs';
import path from 'node:path';
import { getSystemErrorMessage } from 'node:util';

import type { z } from 'zod';

import { ImportError, parseShape } from '../../info/importError';

const MAX_FILE_MEGABYTES = 10;

export interface InputFile {
  /** How messages refer to the file. */
  name: string;
  text: string;
}

/** Reads UTF-8 text, and stops as soon as the stream passes the size limit. */
export async function readInputStream(
  name: string,
  stream: AsyncIterable<Uint8Array>,
): Promise<InputFile> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
      throw new ImportError(`${name}: larger than the limit of ${MAX_FILE_MEGABYTES} MB`);
    }
    chunks.push(chunk);
  }
  const text = decodeText(name, Buffer.concat(chunks));
  if (text.trim() === '') throw new ImportError(`${name}: the file is empty`);
  return { name, text };
}

function decodeText(name: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      `${name}: not UTF-8 text, or cut off. Save a spreadsheet as "CSV UTF-8".`,
    );
  }
}

/** npm runs a script in the project's root, and names the operator's own directory in INIT_CWD. */
export function resolveOperatorPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

export function readInputFile(filePath: string): Promise<InputFile> {
  return readInputStream(filePath, createReadStream(resolveOperatorPath(filePath))).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.errno === undefined) throw error;
      throw new ImportError(`${filePath}: cannot be read: ${getSystemErrorMessage(error.errno)}`);
    },
  );
}

export function parseJsonFile<Value>(file: InputFile, schema: z.ZodType<Value>): Value {
  try {
    return parseShape(schema, JSON.parse(file.text), file.name);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    const cause = error.message.replace(/\s+/g, ' ');
    throw new ImportError(`${file.name}: not JSON, or cut off: ${cause}`);
  }
}
