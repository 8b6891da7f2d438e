import { GlyphSet } from '../../config/GlyphSet';
import { usePalette } from '../../context/PaletteContext';

/** A decorative icon. `name` is a key of assets/glyphs/iconNames.json, and `color` a key of the palette. */
export function Glyph({ name, size = 22, color = 'text' }) {
  const palette = usePalette();
  return <GlyphSet name={name} size={size} color={palette[color]} aria-hidden />;
}
