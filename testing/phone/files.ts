import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { device } from "./mediaModules";

// Import this before the app. It stands in for a phone's chooser, share sheet and uploader.

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

const NodeFormData = FormData;

/** Like a phone's, it reads each file part from its address. The request goes to the real server. */
class PhoneUploader {
  upload: { onprogress?(event: object): void } = {};
  onloadend?(): void;
  status = 0;
  responseText = "";
  private target = { method: "", url: "", headers: new Map<string, string>() };
  private reply?: Response;

  open(method: string, url: string) {
    Object.assign(this.target, { method, url });
  }
  setRequestHeader(name: string, value: string) {
    this.target.headers.set(name, value);
  }
  getResponseHeader(name: string) {
    return this.reply?.headers.get(name) ?? null;
  }
  async send(form: { getParts(): { fieldName: string; uri: string; name: string; type: string }[] }) {
    const body = new NodeFormData();
    for (const { fieldName, uri, name, type } of form.getParts())
      body.append(fieldName, new File([device.disk.get(uri) ?? ""], name, { type }));
    const { method, url, headers } = this.target;
    this.reply = await fetch(url, { method, headers: Object.fromEntries(headers), body });
    this.responseText = await this.reply.text();
    this.status = this.reply.status;
    this.onloadend?.();
  }
}

Object.assign(globalThis, {
  FormData: require("react-native/Libraries/Network/FormData").default,
  XMLHttpRequest: PhoneUploader,
});

/** The file that the chooser gives next. */
export function willPick(name: string, content: string | Uint8Array<ArrayBuffer>, size?: number) {
  const uri = `file:///picked/${name}`;
  device.disk.set(uri, new Uint8Array(Buffer.from(content)));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, uri, size: size ?? new Blob([content]).size, lastModified: 0 }],
  });
}

/** The file last handed to the share sheet. */
export function lastShared() {
  const uri = jest.mocked(shareAsync).mock.lastCall?.[0];
  return uri && { name: uri.split("/").pop(), text: Buffer.from(device.disk.get(uri) ?? []).toString() };
}
