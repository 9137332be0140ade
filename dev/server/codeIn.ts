/** The code that a confirmation or reset mail carries. */
export function codeIn(mail: {text: string} | undefined): string {
  const code = mail?.text.match(/\d{8}/)?.[0];
  if (!code) throw new Error('No code was mailed.');
  return code;
}
