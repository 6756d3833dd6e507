export function createTestBooksPorts() {
  const sharedFiles = [];
  return {
    fileSharing: {
      sharedFiles,
      async shareFile(file) {
        sharedFiles.push(file);
      },
      async sharePdf(baseName, html) {
        sharedFiles.push({ name: `${baseName}.pdf`, mimeType: 'application/pdf', content: html });
      },
      async deleteSharedFiles() {
        sharedFiles.length = 0;
      },
    },
  };
}
