const renderedHtml = new WeakMap();

/** Shows `html`, which the server has escaped. Unchanged content keeps its focus and selection. */
export function renderFragment(element, html) {
  if (renderedHtml.get(element) === html) return;
  renderedHtml.set(element, html);
  element.innerHTML = html;
}
