import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';

import { formatCode } from '@/domain/codes';

import {
  ERROR_CORRECTION_LEVEL,
  LABELS_PER_PAGE,
  type Label,
  type LabelFirm,
} from './label';
import { SHEET_STYLES } from './sheet-styles';

// Encoding runs on the JavaScript thread, which must stay free for taps and progress.
const MAX_BLOCKING_MS = 30;
const MAX_LARGE_NAME_LENGTH = 32;
// Scoring all eight masks takes most of the encoding time, and a random token suits any.
const MASK_PATTERN = 2;

function buildNameHtml(className: string, name: string): string {
  const sizeClass = name.length > MAX_LARGE_NAME_LENGTH ? ' long' : '';
  return `<p class="${className}${sizeClass}">${escapeHtml(name)}</p>`;
}

async function buildLabelHtml(
  firm: LabelFirm,
  { lift, building }: Label,
): Promise<string> {
  const qrCodeSvg = await renderQrCode(lift.qrToken, {
    type: 'svg',
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
    maskPattern: MASK_PATTERN,
  });
  return `<article class="label">
<header>${buildNameHtml('firm', firm.name)}<p class="phone">${escapeHtml(firm.phone)}</p></header>
<div class="content">${qrCodeSvg}<div class="details">
${buildNameHtml('lift', lift.name)}
<p class="building">${escapeHtml(building.name)}</p>
<p class="address">${escapeHtml(building.addressText)}</p>
<p class="caption">Lift ID</p>
<p class="code">${escapeHtml(formatCode(lift.shortCode))}</p>
</div></div></article>`;
}

interface BuildOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number) => void;
}

/** Lays `labels` out on A4 pages in the given order. Returns null if `signal` aborts. */
export async function buildSheetHtml(
  firm: LabelFirm,
  labels: Label[],
  { signal, onProgress }: BuildOptions = {},
): Promise<string | null> {
  const pages: string[] = [];
  let lastYieldMs = performance.now();
  for (let start = 0; start < labels.length; start += LABELS_PER_PAGE) {
    if (performance.now() - lastYieldMs > MAX_BLOCKING_MS) {
      onProgress?.(start);
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) return null;
    const fragments = await Promise.all(
      labels
        .slice(start, start + LABELS_PER_PAGE)
        .map((label) => buildLabelHtml(firm, label)),
    );
    pages.push(`<section class="page">${fragments.join('')}</section>`);
  }
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Lift labels</title><style>${SHEET_STYLES}</style></head>
<body>${pages.join('')}</body>
</html>`;
}
