/** Font family names, the same on screens and in PDFs. */
export const FONT_FAMILY = {
  regular: 'Barlow_500Medium',
  bold: 'Barlow_700Bold',
  numeric: 'BarlowCondensed_700Bold',
};
