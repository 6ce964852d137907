import { prepareEmptyDatabase } from "../freshServer";

export default async function globalSetup() {
  process.once("exit", await prepareEmptyDatabase());
}
