import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { z } from 'zod';

import { ImportError } from '../../info/importError';
import type { InputFile } from './inputFile';
import { createRowsSchema } from './rows';
import { LINE_BREAK_TAG, truncateText } from './text';

/** The validator's wording for a file that ends inside several elements. */
const UNCLOSED_ELEMENTS = /^Invalid '\[(.*)\]' found\.$/;

const parser = new XMLParser({
  ignoreAttributes: (name) => name.toLowerCase() !== 'id',
  attributeNamePrefix: '@',
  ignoreDeclaration: true,
  ignorePiTags: true,
  removeNSPrefix: true,
  parseTagValue: false,
  // `feedTextSchema` decodes entities, as publishers also put them inside CDATA.
  processEntities: false,
});

export interface XmlDocument<Root extends string> {
  root: Root;
  content: unknown;
}

function parseWellFormedXml({ name, text }: InputFile): Record<string, unknown> {
  try {
    SyntaxValidator.validate(text.trimStart());
    return parser.parse(text.replace(LINE_BREAK_TAG, '\n'));
  } catch (error) {
    const { message, line } = error as Error & { line?: number };
    const cause = truncateText(
      message.replace(UNCLOSED_ELEMENTS, 'Unclosed tags $1.').replace(/\s+/g, ' '),
      200,
    );
    // The validator puts unclosed elements at line 1, wherever the file ends.
    const location = line && line > 1 ? `${name}, line ${line}` : name;
    throw new ImportError(`${location}: not XML, or cut off: ${cause}`);
  }
}

/** Parses a well-formed document whose root element is one of `roots`. */
export function parseXmlFile<Root extends string>(
  file: InputFile,
  roots: readonly Root[],
): XmlDocument<Root> {
  const document = parseWellFormedXml(file);
  const root = roots.find((name) => name in document);
  if (root === undefined) {
    const expected = roots.map((name) => `<${name}>`).join(' or ');
    const [actual] = Object.keys(document);
    throw new ImportError(`${file.name}: expected the root element ${expected}, found <${actual}>`);
  }
  return { root, content: document[root] || {} };
}

/** An element that may occur any number of times. */
export function repeatElement<Value>(
  schema: z.ZodType<Value>,
  maxCount?: number,
): z.ZodType<Value[]> {
  return z.preprocess((value) => [value].flat(), createRowsSchema(schema, maxCount)).default([]);
}
