const NOTICE_MS = 5_000;

export const byId = <Found extends HTMLElement>(id: string) => document.getElementById(id) as Found;

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  children: (Node | string)[],
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

/** Changes only what differs, so that a button keeps its focus and its click while prices move around it. */
function update(shown: Element, wanted: Element): void {
  if (shown.isEqualNode(wanted)) return;
  const parts = Array.from(wanted.children);
  if (parts.length === 0 || parts.length !== shown.childElementCount) shown.replaceWith(wanted);
  else parts.forEach((part, index) => update(shown.children[index]!, part));
}

export function showTable(
  id: string,
  headings: string[],
  rows: (Node | string)[][],
  whenEmpty: string,
): void {
  const row = (cells: (Node | string)[], tag: 'th' | 'td') =>
    element(
      'tr',
      cells.map((cell) => element(cell === '' ? 'td' : tag, [cell])),
    );
  const content =
    rows.length === 0
      ? element('p', [whenEmpty])
      : element('table', [row(headings, 'th'), ...rows.map((cells) => row(cells, 'td'))]);
  update(byId(id), element('div', [content], { id }));
}

export function showOptions(select: HTMLSelectElement, options: [value: string, text: string][]): void {
  if (String(Array.from(select.options, ({ value }) => value)) === String(options.map(([value]) => value)))
    return;
  select.replaceChildren(
    ...options.map(([value, text]) => new Option(text, value, false, value === select.value)),
  );
}

export const controlsOf = (form: HTMLFormElement) =>
  Array.from(form.querySelectorAll<HTMLInputElement>('[name]'));

export const valuesOf = (form: HTMLFormElement) =>
  Object.fromEntries(
    controlsOf(form).map(({ name, type, checked, value }) => [name, type === 'checkbox' ? checked : value]),
  );

let noticeTimer = 0;

export function showNotice(textContent: string, className: 'gain' | 'loss'): void {
  const notice = Object.assign(byId('notice'), { textContent, className });
  clearTimeout(noticeTimer);
  noticeTimer = window.setTimeout(() => notice.replaceChildren(), NOTICE_MS);
}
