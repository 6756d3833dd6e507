import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { BooksPorts } from '@/services/books/ports';

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Shared files outlive the share sheet, because an Android app may read its file later. */
function ensureExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export function createBooksPorts(): BooksPorts {
  return {
    fileSharing: {
      async shareFile({ name, mimeType, content }) {
        const file = new File(ensureExportDirectory(), name);
        file.create({ overwrite: true });
        await file.write(content);
        await shareAsync(file.uri, { mimeType });
      },
      async sharePdf(baseName, html) {
        const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
        // expo-print gives the file a random name, which the recipient would see.
        const file = new File(ensureExportDirectory(), `${baseName}.pdf`);
        await new File(uri).move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType: 'application/pdf' });
      },
      async deleteSharedFiles() {
        ensureExportDirectory().delete();
      },
    },
  };
}
