/** DOM construction. Text always becomes a text node, so nothing is ever parsed as markup. */

export function createElement(
  tagName: keyof HTMLElementTagNameMap,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

export function createButton(
  className: string,
  onPress: () => void,
  ...children: (Node | string)[]
): HTMLElement {
  const button = createElement('button', { class: className }, ...children);
  button.addEventListener('click', () => onPress());
  return button;
}

export function createHint(text: string): HTMLElement {
  return createElement('p', { class: 'hint' }, text);
}

/** Like `replaceChildren`, but a child that stays is not reinserted, so it keeps its focus. */
export function setChildren(parent: Element, children: Element[]): void {
  for (const child of Array.from(parent.children)) {
    if (!children.includes(child)) child.remove();
  }
  children.forEach((child, index) => {
    const currentChild = parent.children.item(index);
    if (currentChild !== child) parent.insertBefore(child, currentChild);
  });
}
