import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentService } from '../types';
import { parsePageMargins } from './page-margins';

const A4_POINTS = { width: 595, height: 842 };

/** Returns the URI of a temporary A4 PDF. */
async function renderPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    // Both platforms default to US Letter.
    ...A4_POINTS,
    // iOS takes its margins from this option, and Android from the `@page` rule.
    margins: parsePageMargins(html),
    // Android's WebView would otherwise apply the system's font scale.
    textZoom: 100,
  });
  return uri;
}

function createCacheFile(fileName: string): File {
  // A name can hold user text, such as a lift called "East 1/2".
  const safeName = fileName.replace(/[^\w.\u00c0-\uffff-]+/g, '-');
  const file = new File(Paths.cache, safeName);
  file.create({ overwrite: true });
  return file;
}

function isPrintCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_PRINT_INCOMPLETE'
  );
}

export const documents: DocumentService = {
  async printHtml(html) {
    const uri = await renderPdf(html);
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async sharePdf(html, fileName) {
    const uri = await renderPdf(html);
    const file = createCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },

  async shareCsv(content, fileName) {
    const file = createCacheFile(fileName);
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickDocument() {
    // No type filter: file providers label CSV files with many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { name: asset.name, blob: new File(asset.uri) } : null;
  },
};
