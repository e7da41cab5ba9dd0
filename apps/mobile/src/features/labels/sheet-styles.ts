// Two columns and four rows of 99.1 × 67.7 mm, the common 8-per-sheet A4 label stock.
// A page has no bottom padding, so rounding in a print engine cannot add a blank page.
// Every text is clamped, so none can push the code or the lift ID off its label.
export const SHEET_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  font: 9pt/1.2 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: #000;
  background: #fff;
  -webkit-text-size-adjust: none;
}
.page {
  display: grid;
  grid-template-columns: 99.1mm 99.1mm;
  grid-auto-rows: 67.7mm;
  column-gap: 2.5mm;
  width: 210mm;
  padding: 13.1mm 4.65mm 0;
  break-inside: avoid;
}
.page + .page { break-before: page; }
.label {
  display: flex;
  flex-direction: column;
  padding: 4mm 5mm 3mm;
  border: 0.1mm dashed #bbb;
  border-radius: 2mm;
  overflow: hidden;
  break-inside: avoid;
}
header {
  display: flex;
  justify-content: space-between;
  gap: 4mm;
  padding-bottom: 2mm;
  border-bottom: 0.4mm solid #000;
  font-size: 11pt;
  font-weight: bold;
}
p {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  overflow-wrap: anywhere;
}
.firm.long { -webkit-line-clamp: 3; font-size: 7.5pt; }
.phone { flex: none; max-width: 50%; }
.content { display: flex; flex: 1; align-items: center; }
svg { flex: none; width: 44mm; height: 44mm; margin-left: -4.5mm; }
.details { flex: 1; min-width: 0; }
.lift { -webkit-line-clamp: 3; font-size: 14pt; font-weight: bold; }
.lift.long { -webkit-line-clamp: 5; font-size: 9pt; }
.building { -webkit-line-clamp: 3; margin-top: 1mm; }
.address { font-size: 7.5pt; }
.caption { margin-top: 1.5mm; font-size: 7pt; text-transform: uppercase; }
.code { font: bold 15pt/1.1 Menlo, monospace; }
`;
