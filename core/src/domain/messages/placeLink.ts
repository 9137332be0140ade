/**
 * Puts the statement's address where a message holds `marker`. With no address
 * the marker's line goes too, unless it names a figure or is the whole message.
 */
export function placeLink(
  text: string,
  marker: string,
  address: string | null,
): string {
  if (!text.includes(marker)) return text;
  if (address) return text.split(marker).join(address);
  const kept = text
    .split('\n')
    .filter(line => !line.includes(marker) || /\d/.test(line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
  return (kept.trim() || text).split(marker).join('').trim();
}
