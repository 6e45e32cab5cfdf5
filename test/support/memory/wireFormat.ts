/** Returns `payload` as its receiver decodes it: a JSON copy, in which binary fields stay binary. */
export function copyPayload(payload) {
  if (payload === undefined) return undefined;
  const binaryFields = Object.entries(payload).filter(([, value]) => value instanceof Uint8Array);
  const jsonFields = { ...payload };
  for (const [name] of binaryFields) delete jsonFields[name];
  const copy = JSON.parse(JSON.stringify(jsonFields));
  for (const [name, bytes] of binaryFields) copy[name] = new Uint8Array(bytes);
  return copy;
}

/** Returns `body` as React Native's XMLHttpRequest does. A binary request gets an error as bytes too. */
export function toResponseData(body, isBinary = false) {
  if (!isBinary) return copyPayload(body) ?? null;
  const bytes = body instanceof Uint8Array ? body : Buffer.from(JSON.stringify(body));
  return new Uint8Array(bytes).buffer;
}
