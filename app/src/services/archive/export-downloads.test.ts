import { exportArchive } from ".";
import {
  addPhoto,
  addPhotoRow,
  createSignedInClient,
  failRequest,
  startTestServer,
} from "../session/test-support/test-client";

test.each([
  ["does not answer", failRequest, 1],
  ["lacks the files", null, 3],
])(
  "when the server %s, an export keeps the local photos after its downloads",
  async (_title, interceptor, expectedRequestCount) => {
    const client = await createSignedInClient((await startTestServer()).credentials);
    client.interceptor = interceptor;
    for (let index = 0; index < 3; index++) addPhotoRow(client.session);
    await addPhoto(client.session);
    await client.syncAll();
    client.requests.length = 0;

    expect(await exportArchive(client.session, () => {})).toMatchObject({ photoCount: 1, omittedPhotoCount: 3 });
    expect(client.requests.filter((request) => request.startsWith("get /media"))).toHaveLength(expectedRequestCount);
  },
);
