/** Safari lets a page write to the clipboard only during the click, so the write begins before the text has come. */
export async function copyWhenReady(text: Promise<string>): Promise<void> {
  const type = 'text/plain';
  const item = new ClipboardItem({
    [type]: text.then(ready => new Blob([ready], {type})),
  });
  // If the text fails, that is the error to show.
  await Promise.all([text, navigator.clipboard.write([item])]);
}
