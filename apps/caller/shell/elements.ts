/** The ids that `build/documents.ts` gives the link document's elements. */
type ElementId =
  | 'config'
  | 'status'
  | 'details'
  | 'side-controls'
  | 'main-button'
  | 'copy-link'
  | 'copy-button'
  | 'copy-status'
  | 'link-address';

export function getElement(id: ElementId): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`No element has id ${id}`);
  return element;
}
