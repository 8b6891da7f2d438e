import fc from 'fast-check';
import { renderDrawing } from '../../src/services/reports/drawingMarkup';
import { markup } from '../../src/services/reports/markup';

const renderShapes = (...shapes) => String(renderDrawing({ width: 60, height: 110, shapes }));

describe('markup', () => {
  test('escapes interpolated text', () => {
    expect(String(markup`<p>${`<b>"R&D's"</b>`}</p>`)).toBe('<p>&lt;b&gt;&quot;R&amp;D&#39;s&quot;&lt;/b&gt;</p>');
  });

  test('escapes nested markup only once', () => {
    expect(String(markup`<p>${markup`<b>${'&'}</b>`}</p>`)).toBe('<p><b>&amp;</b></p>');
  });

  test('escapes each item of a nested array', () => {
    expect(String(markup`${['<', [markup`<br>`, '>']]}`)).toBe('&lt;<br>&gt;');
  });

  test('omits null, undefined and false, but prints zero', () => {
    expect(String(markup`${null}${undefined}${false}${0}`)).toBe('0');
  });

  test('lets no text open a tag or close an attribute', () => {
    fc.assert(fc.property(fc.string(), (text) => !/[<>"']/.test(String(markup`${text}`))));
  });
});

describe('renderDrawing', () => {
  test('sets the view box to the size of the drawing', () => {
    expect(renderShapes()).toContain('viewBox="0 0 60 110"');
  });

  test('hyphenates attribute names', () => {
    expect(renderShapes({ type: 'line', x1: 0, strokeWidth: 2 })).toContain('<line x1="0" stroke-width="2"></line>');
  });

  test('omits undefined attributes', () => {
    expect(renderShapes({ type: 'circle', r: 3, fill: undefined })).toContain('<circle r="3"></circle>');
  });

  test('nests children', () => {
    expect(renderShapes({ type: 'g', children: [{ type: 'rect' }] })).toContain('<g><rect></rect></g>');
  });

  test('escapes a label', () => {
    expect(renderShapes({ type: 'text', text: '</text><script>' })).toContain(
      '<text>&lt;/text&gt;&lt;script&gt;</text>',
    );
  });

  test('escapes an attribute value', () => {
    expect(renderShapes({ type: 'rect', fill: '" onload="' })).toContain('fill="&quot; onload=&quot;"');
  });
});
