import { TestEnvironment } from "jest-environment-node";
import { freshServer } from "../freshServer";

/** Passes in Node's own networking and a way to start the real server, which Jest's sandbox would hide. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  server?: Awaited<ReturnType<typeof freshServer>>;

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, AbortController, FormData, Blob, File };
    this.global.startServer = async () => (this.server ??= await freshServer()).url;
  }

  async teardown() {
    await this.server?.discard();
    await super.teardown();
  }
}
