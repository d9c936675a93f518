export type StreamResponse = {
  status: number;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
};

/** A GET whose body arrives in chunks. It has no timeout of its own: abort `signal` instead. */
export type FetchStream = (
  url: string,
  options: { headers?: Record<string, string>; signal: AbortSignal },
) => Promise<StreamResponse>;
