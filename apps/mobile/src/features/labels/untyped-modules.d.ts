// The parts that the label sheet uses of two packages without typings.
declare module 'qrcode' {
  export function toString(
    text: string,
    options: {
      type: 'svg';
      errorCorrectionLevel?: 'L' | 'M' | 'Q' | 'H';
      maskPattern?: 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7;
    },
  ): Promise<string>;
}

declare module 'escape-html' {
  export default function escapeHtml(text: string): string;
}
