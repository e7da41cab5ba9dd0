import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '@/services/types';

/** Opens the document in a new tab, from which the browser can print it. */
async function openHtml(html: string): Promise<void> {
  open(
    URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })),
  );
}

export const documents: DocumentService = {
  printHtml: openHtml,
  sharePdf: openHtml,
  async shareCsv(content, fileName) {
    const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
  shareText: async (text) => alert(text),
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, blob: file } : null;
  },
};
