/** Removes what the server removes before it applies the length limits. */
export function cleanInputText(text: string): string {
  return text
    .replace(/[\0\u200b\u2060\ufeff]/g, '')
    .replace(/\r\n/g, '\n')
    .trim();
}
