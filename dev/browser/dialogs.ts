import type { DialogRequest, Notice } from '../../src/ports/interaction';

const NOTICE_DURATION_MS = 4000;

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for the platform's alert. Escape cancels it, as Back does on Android. */
export function showDialog<Value>({
  title,
  message,
  cancelLabel,
  buttons,
}: DialogRequest<Value>): Promise<Value | null> {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    createElement('button', { textContent: cancelLabel }),
    ...buttons.map(({ label, isDestructive }) =>
      createElement('button', {
        textContent: label,
        value: label,
        className: isDestructive ? 'destructive' : '',
      }),
    ),
  );
  const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: title });
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: message ?? '' }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(buttons.find(({ label }) => label === dialog.returnValue)?.value ?? null);
    });
  });
}

export function showNotice({ kind, text }: Notice): void {
  const notice = createElement('div', {
    className: 'notice',
    role: kind === 'error' ? 'alert' : 'status',
    textContent: text,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
