/*
 * On a phone a covered screen keeps its layout. The browser's stack sets `display: none`,
 * so FlashList would measure each row as 0 px high and mount every one of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
