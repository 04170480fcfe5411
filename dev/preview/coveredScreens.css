/*
 * A phone keeps the layout of a covered screen. The browser's stack removes it with `display: none`,
 * where a virtualized list measures rows of zero height and so mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
