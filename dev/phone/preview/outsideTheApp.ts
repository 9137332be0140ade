// What a phone would open over the app, drawn with the elements of index.html.

// React Native's types do not name the browser's globals.
interface PageElement {
  textContent: string;
  hidden: boolean;
  onclose: () => void;
  onchange: () => void;
  oncancel: () => void;
  files: PickedFile[];
  setAttribute(name: string, value: string): void;
  showModal(): void;
  click(): void;
}
declare const document: {
  getElementById(id: string): PageElement;
  createElement(tag: 'input'): PageElement;
};

interface PickedFile {
  name: string;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface Handed {
  title: string;
  text?: string;
  /** A page to draw. Its scripts do not run. */
  html?: string;
  /** Offered as a download, under the title. */
  file?: Blob;
}

/** A whole backup would take the browser seconds to lay out. */
const MOST_SHOWN = 20_000;

/** Resolves when the dialog is closed. */
export async function showHanded({
  title,
  text = '',
  html,
  file,
}: Handed): Promise<void> {
  document.getElementById('handed-title').textContent = title;
  document.getElementById('handed-text').textContent = text.slice(
    0,
    MOST_SHOWN,
  );

  const page = document.getElementById('handed-page');
  page.hidden = !html;
  page.setAttribute('srcdoc', html ?? '');

  const download = document.getElementById('handed-download');
  const fileUrl = file ? URL.createObjectURL(file) : '';
  download.hidden = !file;
  download.setAttribute('href', fileUrl);
  download.setAttribute('download', title);

  const dialog = document.getElementById('handed');
  dialog.showModal();
  await new Promise<void>(resolve => (dialog.onclose = resolve));
  URL.revokeObjectURL(fileUrl);
}

/** Null when the user cancels. */
export async function chooseFile(): Promise<{
  name: string;
  bytes: Uint8Array;
} | null> {
  const input = document.createElement('input');
  input.setAttribute('type', 'file');
  input.click();
  await new Promise<void>(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
  });

  const [file] = input.files;
  if (!file) return null;
  return {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}
