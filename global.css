@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * In a browser the router takes a covered screen out of the layout. Its lists would then measure
 * every row as 0 high, draw them all and lose their place, so it is hidden with its size kept.
 */
div[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: nothing else overrides an inline style */
  display: flex !important;
  visibility: hidden;
}
