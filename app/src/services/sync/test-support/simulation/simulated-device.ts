import type { Change } from "@cloverleaf/core/schema";
import { createInMemoryKeyValueStorage } from "../../../store";
import { createTestReplica } from "../../../store/test-support";
import { createFaultyStorage } from "../../../store/test-support/faulty-storage";
import type { Replica } from "../../sync-engine";
import { createTestApi, type HttpRequest, type HttpResponse } from "../sync-server";

/** A request that the schedule has yet to answer. `response` is null for a network error, and unset until it is known. */
type Exchange = { request: HttpRequest; response?: HttpResponse | null; settle(): void };

/** A real replica whose storage, network and clock the schedule controls. */
export class SimulatedDevice {
  readonly persistentStorage = createInMemoryKeyValueStorage();
  storage = createFaultyStorage();
  replica!: Replica;
  exchanges: Exchange[] = [];
  /** Whether the end of the allowed writes is a crash, and not a full device. */
  isCrashScheduled = false;
  undoLastCommit: (() => void) | undefined;

  constructor(
    private readonly getCurrentTime: () => number,
    private readonly onChangeQueued: (change: Change) => void,
  ) {
    this.restart();
  }

  get status() {
    return this.replica.syncEngine.status.getState();
  }

  /** Abandons the running replica and its open request, as the end of a process does. */
  restart() {
    this.storage.remainingWriteCount = 0;
    this.storage = createFaultyStorage({ ...this.persistentStorage, set: (key, value) => this.setValue(key, value) });
    this.isCrashScheduled = false;
    this.undoLastCommit = undefined;
    const exchanges: Exchange[] = (this.exchanges = []);
    const holdRequest = (request: HttpRequest) =>
      new Promise<HttpResponse>((resolve, reject) => {
        const settle = () => (exchange.response ? resolve(exchange.response) : reject(new Error("Network Error")));
        const exchange: Exchange = { request, settle };
        exchanges.push(exchange);
      });
    this.replica = createTestReplica({
      storage: this.storage,
      api: createTestApi(holdRequest),
      getCurrentTime: this.getCurrentTime,
      onUnauthorized: () => this.restart(),
    });
  }

  private setValue(key: string, value: string) {
    this.persistentStorage.set(key, value);
    if (key.startsWith("queue/")) for (const line of value.split("\n").slice(1)) this.onChangeQueued(JSON.parse(line));
  }
}
