import { once } from "node:events";
import net, { type AddressInfo, type Socket } from "node:net";

/** A loopback relay in front of a database, which can refuse connections or go silent as a network does. */
export async function faultyNetwork(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: "up" | "refusing" | "silent" = "up";

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on("data", (bytes) => state === "up" && to.write(bytes));
    from.on("error", () => undefined);
    from.on("close", () => {
      sockets.delete(from);
      to.destroy();
    });
  }
  const relay = net.createServer({ noDelay: true }, (caller) => {
    if (state === "refusing") return void caller.resetAndDestroy();
    const database = net.connect({ port: Number(port), host: hostname, noDelay: true });
    forward(caller, database);
    forward(database, caller);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  function become(next: typeof state) {
    state = next;
    if (next !== "silent") for (const socket of sockets) socket.destroy();
  }
  return {
    url: Object.assign(new URL(databaseUrl), { port: (relay.address() as AddressInfo).port }).href,
    become,
    close() {
      become("refusing");
      relay.close();
    },
  };
}
