/* Subsets of the app's fonts. docs/passes.md has the command that makes them. */
@font-face {
  font-family: PlusJakartaSans;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/PlusJakartaSans-500.woff2');
}

@font-face {
  font-family: PlusJakartaSans;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/PlusJakartaSans-700.woff2');
}

@font-face {
  font-family: BarlowCondensed;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/BarlowCondensed-700.woff2');
}
