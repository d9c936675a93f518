/** A frame is its type, the count of following bytes, a code (an index in later fragments), and data. */
export const ATHLON_FRAME_TYPES = {
  event: 0x80,
  reply: 0x90,
  firstFragment: 0x91,
  middleFragment: 0x92,
  lastFragment: 0x93,
};
export const ATHLON_CODES = { shot: 0x22, setClock: 0x66, currentString: 0x81 };

export type AthlonMessage = { code: number; data: Uint8Array };

const FRAME_TYPES = new Set<number | undefined>(Object.values(ATHLON_FRAME_TYPES));
const FRAME_TIMEOUT_MS = 600;

const hasKnownHeader = ([type, length, code]: Uint8Array): boolean =>
  type === ATHLON_FRAME_TYPES.event
    ? length === 0x1c && code === ATHLON_CODES.shot
    : FRAME_TYPES.has(type) && code === ATHLON_CODES.currentString;

/** Returns a function that takes each notification of one connection and returns the messages that it completes. */
export const createAthlonAssembler = (): ((notification: Uint8Array, receivedAt: number) => AthlonMessage[]) => {
  let pendingBytes: number[] = [];
  let previous = { content: "", receivedAt: 0 };
  let reply: { code: number; bytes: number[]; fragmentIndex: number | null } | null = null;

  const readFrame = ([type, , code = 0, ...bytes]: number[]): AthlonMessage | null => {
    if (type === ATHLON_FRAME_TYPES.event || type === ATHLON_FRAME_TYPES.reply)
      return { code, data: Uint8Array.from(bytes) };
    if (type === ATHLON_FRAME_TYPES.firstFragment) {
      reply = { code, bytes, fragmentIndex: null };
    } else if (reply && code !== reply.fragmentIndex) {
      // The first index is undocumented, so only later gaps are detectable here.
      const isConsecutive = reply.fragmentIndex === null || code === (reply.fragmentIndex + 1) % 256;
      reply = isConsecutive ? { code: reply.code, bytes: reply.bytes.concat(bytes), fragmentIndex: code } : null;
    }
    if (!reply || type !== ATHLON_FRAME_TYPES.lastFragment) return null;
    const message = { code: reply.code, data: Uint8Array.from(reply.bytes) };
    reply = null;
    return message;
  };

  return (notification, receivedAt) => {
    const content = notification.join();
    const isExpired = receivedAt - previous.receivedAt > FRAME_TIMEOUT_MS;
    // Zero padding can fill several notifications in a row.
    if (!isExpired && content === previous.content && notification.some(Boolean)) return [];
    previous = { content, receivedAt };

    // A frame whose end was lost must not consume the start of the next one.
    pendingBytes = isExpired || hasKnownHeader(notification) ? [...notification] : [...pendingBytes, ...notification];
    const messages: AthlonMessage[] = [];
    while (FRAME_TYPES.has(pendingBytes[0])) {
      const frameLength = (pendingBytes[1] ?? 0) + 2;
      if (pendingBytes.length < frameLength) return messages;
      const message = readFrame(pendingBytes.splice(0, frameLength));
      if (message) messages.push(message);
    }
    pendingBytes = [];
    return messages;
  };
};
