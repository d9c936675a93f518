/** Returns the parts of `error` that are safe to log. The message is omitted because it can quote a user's data. */
export const summarizeError = (error: unknown): { name: string; code?: string; frames?: string[] } => {
  const { name = typeof error, code, message = "", stack } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack?.replace(message, "").match(/(?<=^ +at ).+/gm) ?? undefined;
  return { name, code, frames };
};
