import type { CallArguments } from "@shared/apiClient";
import type { Route } from "@shared/routes/route";
import { saveCsv } from "@/platform/saveFile";
import { api } from "./api";

/** Fetches a `download` route, and saves it as `name`.csv: a download on the web, the share sheet on phones. */
export async function exportCsv<R extends Route & { download: true }>(
  name: string,
  route: R,
  ...input: CallArguments<R>
): Promise<void> {
  const text = (await api(route, ...input)) as string;
  const fileName = name.replace(/[\s\\/:*?"<>|%#.]+/g, "-");
  // Reading a reply as text may drop the byte-order mark, without which Excel does not read UTF-8.
  await saveCsv(`${fileName}.csv`, text.replace(/^\uFEFF?/, "\uFEFF"));
}
