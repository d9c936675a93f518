import { createId, type Row, type RowFields, type TableName } from "@cloverleaf/core/schema";
import { expect } from "@playwright/test";

export type Login = { serverUrl: string; email: string; password: string };
export type TestAccount = ReturnType<typeof connectAccount>;

/** Reads and writes the rows of `login` through the server's API, as another device would. */
export const connectAccount = (login: Login) => {
  let token: string | undefined;
  const sendRequest = async (path: string, body?: unknown) => {
    const response = await fetch(login.serverUrl + path, {
      method: body ? "POST" : "GET",
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
      body: body ? JSON.stringify(body) : undefined,
    });
    expect(response.status, path).toBe(200);
    return response.json();
  };
  const sendSyncRequest = async (query: string, body?: unknown) => {
    token ??= (await sendRequest("/auth/login", { email: login.email, password: login.password })).token;
    return sendRequest(`/sync${query}`, body);
  };

  return {
    ...login,
    insertRow: async <Table extends TableName>(table: Table, fields: RowFields<Table>, rowId = createId()) => {
      const payload = { ...fields, id: rowId, updatedAt: Date.now() };
      const change = {
        id: createId(),
        deviceId: "test",
        table,
        rowId,
        op: "insert",
        payload,
        updatedAt: payload.updatedAt,
        baseChangeId: null,
      };
      const { results } = await sendSyncRequest("", { cursor: null, changes: [change] });
      expect(results[0].status, results[0].message).not.toBe("rejected");
      return payload as Row<Table>;
    },
    /** Returns the rows of `table` that are not deleted. */
    listRows: async <Table extends TableName>(table: Table): Promise<Row<Table>[]> => {
      let response = await sendSyncRequest("");
      const changes = [...response.rows];
      while (response.hasMore) {
        response = await sendSyncRequest(`?since=${encodeURIComponent(response.cursor)}`);
        changes.push(...response.rows);
      }
      return changes
        .filter((change) => change.table === table && change.op !== "delete")
        .map((change) => change.payload);
    },
  };
};
