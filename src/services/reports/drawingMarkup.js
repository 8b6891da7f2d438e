import { markup } from './markup';

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function renderShape({ type, text, children = [], ...attributes }) {
  const attributeMarkup = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => markup` ${toKebabCase(name)}="${String(value)}"`);
  return markup`<${type}${attributeMarkup}>${text}${children.map(renderShape)}</${type}>`;
}

/** Renders a drawing (see docs/architecture.md) as inline SVG for a PDF. */
export function renderDrawing({ width, height, shapes }) {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes.map(renderShape)}</svg>`;
}
