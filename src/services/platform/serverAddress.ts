/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseServerAddress(address: string | undefined, isRelease: boolean): string {
  const pattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (address === undefined || !pattern.test(address)) {
    const expectedScheme = isRelease ? 'https://' : 'http:// or https://';
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${expectedScheme}, but is "${address}"`);
  }
  return address.replace(/\/+$/, '');
}
