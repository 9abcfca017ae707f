interface SystemDialogContent {
  name: string;
  title?: string;
  text?: string;
  imageUri?: string;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  cssText: string,
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = cssText;
  return element;
}

/** Shows what a phone would hand to the system. Resolves when it is closed. */
export function showSystemDialog({
  name,
  title,
  text,
  imageUri,
}: SystemDialogContent): Promise<void> {
  const dialog = createElement(
    'dialog',
    { ariaLabel: name },
    'display:grid;gap:10px;width:320px;border:0;border-radius:16px;font:14px/1.4 system-ui',
  );
  dialog.append(
    createElement('small', { textContent: `${name} (preview stand-in)` }, 'color:#555'),
    title ? createElement('h2', { textContent: title }, 'margin:0;font-size:16px') : '',
    imageUri ? createElement('img', { src: imageUri, alt: 'Shared image' }, 'width:100%') : '',
    text
      ? createElement(
          'p',
          { textContent: text },
          'margin:0;white-space:pre-wrap;overflow-wrap:anywhere',
        )
      : '',
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() }, 'height:44px'),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => dialog.addEventListener('close', () => resolve(dialog.remove())));
}
