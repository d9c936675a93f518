/*
 * On a phone, an inactive tab or a covered screen keeps its layout. In a browser React Navigation gives it
 * `display: none`, so that FlashList measures every row as 0 high and renders all of them.
 */
[style*="display: none"]:is([aria-hidden="true"], [style*="z-index: -1"]) {
  display: flex !important;
  visibility: hidden;
  contain: strict;

  /* Focusing an input is slow while skipped content holds a form. */
  &:not(:has([inputmode="decimal"])) {
    content-visibility: hidden;
  }
}
