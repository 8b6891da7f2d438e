import { FONT_FAMILY } from '../../config/fontFamilies';
import { getExportPath, shareExport } from '../exportFiles';
import { getImagePath } from '../imageFiles';
import { markup } from './markup';
import { BASE_STYLES } from './pdfStyles';

/** US Letter, in points. */
const PAGE_LAYOUTS = {
  portrait: { width: 612, height: 792, margin: 36 },
  landscape: { width: 792, height: 612, margin: 36 },
};

const LONG_TITLE_LENGTH = 60;

export const BRAND = markup`<div class="brand muted">
  <svg viewBox="0 0 24 24">
    <circle cx="12" cy="12" r="10" fill="none" stroke="#2563eb" stroke-width="3.5"></circle>
    <circle cx="12" cy="12" r="5" fill="#f97316"></circle>
  </svg>
  <strong>Creasebook</strong>
</div>`;

/** Resolves to a data URI for the stored image `imageName`, or to null if the name is null or the file is missing. */
export async function readImageDataUri({ device: { files } }, imageName) {
  if (!imageName || !(await files.hasFile(getImagePath(imageName)))) return null;
  const mimeType = imageName.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await files.readBase64(getImagePath(imageName))}`;
}

/** Renders a document's title block. `imageUri` comes from readImageDataUri. */
export function renderPageHeader({ eyebrow, title, subtitle, imageUri }) {
  const heading = title.length > LONG_TITLE_LENGTH ? markup`<h1 class="long">${title}</h1>` : markup`<h1>${title}</h1>`;
  return markup`<header class="page-header">
    ${imageUri && markup`<img src="${imageUri}" alt="">`}
    <div class="titles"><p class="eyebrow">${eyebrow}</p>${heading}<p class="muted">${subtitle}</p></div>
    ${BRAND}
  </header>`;
}

async function renderFontFace(printer, fontFamily) {
  const base64 = await printer.readFontBase64(fontFamily);
  return markup`@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Escapes every character, because HTML entities mean nothing inside a style element. */
const escapeCssString = (text) => [...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('');

const NO_FIRST_PAGE_FOOTER_RULE = markup`@page :first { @bottom-left { content: none; } @bottom-right { content: none; } }`;

function renderPageRule({ width, height, margin }, { footer = '', hasFirstPageFooter = true }) {
  return markup`@page {
    size: ${width}pt ${height}pt;
    margin: ${margin}pt;
    font: 7pt ${FONT_FAMILY.regular}, sans-serif;
    @bottom-left { content: "${escapeCssString(footer)}"; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; }
  }
  ${!hasFirstPageFooter && NO_FIRST_PAGE_FOOTER_RULE}`;
}

/**
 * Prints `body` as a PDF named after `title` and opens the share sheet. `body` and the extra CSS in `styles` are
 * results of `markup`. `orientation` is portrait or landscape. `footer` is printed with the page number, on
 * platforms that support it; `hasFirstPageFooter: false` omits both from the first page.
 */
export async function sharePdf(context, { title, body, styles, orientation = 'portrait', ...footerOptions }) {
  const { printer } = context.device;
  const pageLayout = PAGE_LAYOUTS[orientation];
  const fontFaces = await Promise.all(Object.values(FONT_FAMILY).map((family) => renderFontFace(printer, family)));
  const html = markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${fontFaces}${printer.supportsPageRule && renderPageRule(pageLayout, footerOptions)}${BASE_STYLES}${styles}</style>
</head>
<body>${body}</body>
</html>`;

  const path = getExportPath(title, 'pdf');
  await printer.printToFile({ html: String(html), path, pageLayout });
  await shareExport(context, path);
}
