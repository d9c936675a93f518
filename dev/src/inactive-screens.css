/*
 * On a phone, an inactive tab or a covered screen keeps its layout. In a browser React Navigation gives it
 * `display: none`, so that FlashList measures every row as 0 high and renders all of them.
 */
[style*="display: none"]:is([aria-hidden="true"], [style*="z-index: -1"]) {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
