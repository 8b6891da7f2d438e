const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every interpolated value, except the results of `markup` itself. */
export function markup(literals, ...values) {
  return new Markup(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
