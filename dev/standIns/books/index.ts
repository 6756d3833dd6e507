import type { BooksPorts } from '@/services/books/ports';

import { recordDeviceEvent } from '../deviceLog';

/** Downloads each file in place of the share sheet, and a PDF as the HTML that it is made from. */
export function createBrowserBooksPorts(): BooksPorts {
  const objectUrls: string[] = [];

  function downloadFile(name: string, type: string, content: string | Uint8Array): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
    recordDeviceEvent('shareFile', name);
  }

  return {
    fileSharing: {
      shareFile: async ({ name, mimeType, content }) => downloadFile(name, mimeType, content),
      sharePdf: async (baseName, html) => downloadFile(`${baseName}.html`, 'text/html', html),
      async deleteSharedFiles() {
        for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
      },
    },
  };
}
