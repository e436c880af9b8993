import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves the exported dev entry point on a free loopback port. Resolves to {url, stopServer}. */
export async function startServer() {
  const server = createServer(sirv("dev/dist", { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stopServer: () => server.close() };
}
