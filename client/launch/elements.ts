export function element(
  tag: string,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): Element {
  const made = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, value);
  made.append(...children);
  return made;
}

export const block = (name: string, ...children: (Node | string)[]): Element =>
  element("div", { class: name }, ...children);
