declare const setTimeout: (callback: () => void, delayMs: number) => unknown;

export const waitForDelay = (delayMs: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, delayMs));
