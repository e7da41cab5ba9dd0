import { formatCount } from '@/domain/text';

import { LABELS_PER_PAGE, type Label } from './label';

// A phone lays a whole PDF out in one WebView, whose memory grows with the page count.
const MAX_PAGES_PER_PDF = 100;
const MAX_LABELS_PER_PDF = MAX_PAGES_PER_PDF * LABELS_PER_PAGE;

interface PdfPart {
  labels: Label[];
  fileName: string;
  description: string;
}

export function countPdfParts(labels: Label[]): number {
  return Math.max(1, Math.ceil(labels.length / MAX_LABELS_PER_PDF));
}

function describePages(labelCount: number): string {
  if (labelCount === 0)
    return `Select lifts. An A4 page holds ${LABELS_PER_PAGE} labels.`;
  const pageCount = Math.ceil(labelCount / LABELS_PER_PAGE);
  return `${formatCount(labelCount, 'label')} on ${formatCount(pageCount, 'page')} of A4`;
}

/** Returns one PDF of `selectedLabels`. It is numbered only if there are several. */
export function getPdfPart(
  selectedLabels: Label[],
  partIndex: number,
  today: string,
): PdfPart {
  const start = partIndex * MAX_LABELS_PER_PDF;
  const labels = selectedLabels.slice(start, start + MAX_LABELS_PER_PDF);
  const description = describePages(labels.length);
  const partCount = countPdfParts(selectedLabels);
  if (partCount === 1)
    return { labels, fileName: `labels-${today}.pdf`, description };
  const partNumber = partIndex + 1;
  return {
    labels,
    fileName: `labels-${today}-part-${partNumber}-of-${partCount}.pdf`,
    description: `Part ${partNumber} of ${partCount}: ${description}`,
  };
}
