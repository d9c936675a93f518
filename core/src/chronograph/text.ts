declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

export const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);
