// A byte string holds one byte in each character, as `atob` and `btoa` do.
// Hermes has no `TextDecoder`, but its URI functions convert UTF-8 natively,
// whereas the `utf8` mode of react-native-fs converts it in JavaScript.

export function encodeUtf8(text: string): string {
  return unescape(encodeURIComponent(text));
}

/** Throws a `URIError` when `byteString` is not valid UTF-8. */
export function decodeUtf8(byteString: string): string {
  return decodeURIComponent(escape(byteString));
}
