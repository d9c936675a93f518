import type { CameraCredentials, FramePoint } from "@cloverleaf/app/services/camera";
import cors from "cors";
import express, { type RequestHandler, type Response } from "express";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { setTimeout as waitForDelay } from "node:timers/promises";
import { z } from "zod";
import { getShotPosition } from "./fake-target";
import { renderFrame } from "./render-frame";

type Options = { port: number; credentials?: CameraCredentials; frameIntervalMs?: number };

type CameraControls = {
  /** Adds a hole, by default the next one of a fixed group, and returns its position. `POST /shot`, optional `{ x, y }`. */
  fireShot(position?: FramePoint): FramePoint;
  /** While the link is down, open and new image requests are cut off. `POST /link` with `{ isUp }`. */
  setLinkUp(isUp: boolean): void;
  /** Removes every hole. `POST /reset`. */
  resetTarget(): void;
};

export type FakeHttpCamera = CameraControls & {
  url: string;
  snapshotUrl: string;
  streamUrl: string;
  close(): Promise<void>;
};

const fractionSchema = z.number().min(0).max(1);
const shotSchema = z.object({ x: fractionSchema, y: fractionSchema }).optional();
const linkSchema = z.object({ isUp: z.boolean() });

const handleCommand =
  <Body>(schema: z.ZodType<Body>, runCommand: (body: Body) => unknown): RequestHandler =>
  (request, response) => {
    const body = schema.safeParse(request.body);
    if (body.success) response.json(runCommand(body.data) ?? {});
    else response.status(400).json({ error: z.prettifyError(body.error) });
  };

/** Serves a drawn target on 127.0.0.1 at `/snapshot` and `/stream`. `credentials` guard those two routes only. */
export const startFakeHttpCamera = async ({
  port,
  credentials,
  frameIntervalMs = 250,
}: Options): Promise<FakeHttpCamera> => {
  const openResponses = new Set<Response>();
  let holes: FramePoint[] = [];
  let isLinkUp = true;

  const controls: CameraControls = {
    fireShot: (position = getShotPosition(holes.length)) => {
      holes.push(position);
      return position;
    },
    setLinkUp: (isUp) => {
      isLinkUp = isUp;
      if (!isUp) openResponses.forEach((response) => response.destroy());
    },
    resetTarget: () => {
      holes = [];
    },
  };

  const admitRequest: RequestHandler = (request, response, next) => {
    const token = credentials && Buffer.from(`${credentials.username}:${credentials.password}`).toString("base64");
    if (!isLinkUp) {
      response.destroy();
    } else if (token && request.headers.authorization !== `Basic ${token}`) {
      response.set("WWW-Authenticate", 'Basic realm="camera"').sendStatus(401);
    } else {
      openResponses.add(response.on("close", () => openResponses.delete(response)));
      response.set("Cache-Control", "no-store");
      next();
    }
  };

  const server = express()
    .use(cors({ maxAge: 600 }), express.json())
    .get("/snapshot", admitRequest, async (_request, response) => {
      response.type("jpeg").send(await renderFrame(holes));
    })
    .get("/stream", admitRequest, async (_request, response) => {
      response.type("multipart/x-mixed-replace; boundary=frame");
      while (openResponses.has(response)) {
        const frame = await renderFrame(holes);
        const header = `\r\n--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${frame.length}\r\n\r\n`;
        if (!response.writableNeedDrain) response.write(Buffer.concat([Buffer.from(header), frame]));
        await waitForDelay(frameIntervalMs);
      }
    })
    .post("/shot", handleCommand(shotSchema, controls.fireShot))
    .post(
      "/link",
      handleCommand(linkSchema, ({ isUp }) => controls.setLinkUp(isUp)),
    )
    .post("/reset", handleCommand(z.unknown(), controls.resetTarget))
    .listen(port, "127.0.0.1");
  await once(server, "listening");

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    ...controls,
    url,
    snapshotUrl: `${url}/snapshot`,
    streamUrl: `${url}/stream`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
};
