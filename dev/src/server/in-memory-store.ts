import type { ServerStore, UserRecord } from "@cloverleaf/server";
import { createTransaction, createUserData, measureMediaUsage, readPage, type UserData } from "./in-memory-user-data";

type Account = { user: UserRecord; tokenHashes: Set<string>; data: UserData };

export const createInMemoryStore = (): ServerStore => {
  const accounts = new Map<string, Account>();
  const deletedUserIds = new Set<string>();
  const findAccount = (isMatch: (account: Account) => boolean): Account | undefined =>
    [...accounts.values()].find(isMatch);

  return {
    insertUser: async (user) => {
      if (findAccount((account) => account.user.email === user.email)) return false;
      accounts.set(user.id, { user, tokenHashes: new Set(), data: createUserData() });
      return true;
    },
    findUserByEmail: async (email) => findAccount(({ user }) => user.email === email)?.user,
    findUserBySession: async (tokenHash) => {
      const account = findAccount(({ tokenHashes }) => tokenHashes.has(tokenHash));
      return account && { ...account.user, latestMarker: account.data.latestMarker };
    },
    listUsers: async () =>
      [...accounts.values()]
        .map(({ user: { id, email, isDisabled }, data }) => {
          const { activeByteCount, releasedByteCount } = measureMediaUsage(data);
          const mediaByteCount = activeByteCount + releasedByteCount;
          return { id, email, isDisabled, rowByteCount: data.rowByteCount, mediaByteCount };
        })
        .sort((first, second) => first.email.localeCompare(second.email)),
    setPasswordHash: async (userId, passwordHash, keptTokenHash) => {
      const account = accounts.get(userId);
      if (!account) return;
      account.user = { ...account.user, passwordHash };
      account.tokenHashes = new Set([...account.tokenHashes].filter((tokenHash) => tokenHash === keptTokenHash));
    },
    setUserDisabled: async (userId, isDisabled) => {
      const account = accounts.get(userId);
      if (!account) return;
      account.user = { ...account.user, isDisabled };
      if (isDisabled) account.tokenHashes.clear();
    },
    deleteUser: async (userId) => {
      if (accounts.delete(userId)) deletedUserIds.add(userId);
    },
    wasUserDeleted: async (userId) => deletedUserIds.has(userId),
    insertSession: async ({ id, passwordHash }, tokenHash) => {
      const account = accounts.get(id);
      if (account?.user.passwordHash !== passwordHash || account.user.isDisabled) return false;
      account.tokenHashes.add(tokenHash);
      return true;
    },
    deleteSession: async (tokenHash) => accounts.forEach(({ tokenHashes }) => tokenHashes.delete(tokenHash)),

    runTransaction: async (userId, action) => {
      const data = accounts.get(userId)?.data;
      if (!data) return undefined;
      const result = data.transactionQueue.then(() => action(createTransaction(data)));
      data.transactionQueue = result.catch(() => undefined);
      return result;
    },
    readPage: async (userId, query) => {
      const data = accounts.get(userId)?.data;
      return data && readPage(data, query);
    },
    findMediaInfo: async (userId, mediaId) => {
      const file = accounts.get(userId)?.data.mediaFiles.get(mediaId);
      return file && { contentType: file.contentType, byteCount: file.bytes.length, releasedAt: file.releasedAt };
    },
    readMediaBytes: async (userId, mediaId) => accounts.get(userId)?.data.mediaFiles.get(mediaId)?.bytes,
    purgeMedia: async (cutoff) => {
      for (const { data } of accounts.values()) {
        for (const [mediaId, { releasedAt }] of data.mediaFiles) {
          if (releasedAt && releasedAt < cutoff) data.mediaFiles.delete(mediaId);
        }
      }
    },

    checkConnection: async () => {},
    close: async () => {},
  };
};
