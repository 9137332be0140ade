export type MapsSystem = 'android' | 'apple';

const SEARCH_LINKS: Record<MapsSystem, string> = {
  android: 'geo:0,0?q=',
  apple: 'https://maps.apple.com/?q=',
};

/** Opens the device's own maps app at this address. */
export function mapLink(address: string, system: MapsSystem): string {
  // Android reads text in brackets as the label of a pin at 0,0.
  const place = address.replace(/[\s()]+/g, ' ').trim();
  return SEARCH_LINKS[system] + encodeURIComponent(place);
}
