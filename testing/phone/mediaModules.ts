import { act } from "@testing-library/react-native";
import type { PdfProps } from "react-native-pdf";

// Stand-ins for a phone's files and players, written from each library's types and native source.

function mockEmitter() {
  const listeners = new Set<(event: object) => void>();
  return {
    addListener(_name: string, listener: (event: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event: object) => listeners.forEach((listener) => listener(event)),
  };
}

function mockAudioPlayer({ uri }: { uri: string }) {
  const events = mockEmitter();
  const status = { isLoaded: false, playing: false, isBuffering: false, currentTime: 0, duration: 0 };
  const change = (values: object, once: object = {}) => {
    Object.assign(status, values);
    events.emit({ ...status, timeControlStatus: status.playing ? "playing" : "paused", ...once });
  };
  // Android's status does not show a play or a pause that comes while it buffers.
  const heed = (playing: boolean) =>
    void Promise.resolve().then(() =>
      change(status.isBuffering && require("react-native").Platform.OS === "android" ? {} : { playing }),
    );
  return {
    ...events,
    uri,
    status,
    /** The device reports a change, and anything that it says only once, such as an error. */
    report: (values: object, once?: object) => act(async () => change(values, once)),
    play: () => heed(true),
    pause: () => heed(false),
    seekTo: async (currentTime: number) => void (status.isLoaded && change({ currentTime })),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
}

function mockVideoPlayer(uri: string) {
  const events = mockEmitter();
  const report = (status: string) => act(() => events.emit({ status }));
  return { ...events, uri, status: "loading", play: jest.fn(), report };
}

const mockDevice = {
  /** Files by address. */
  disk: new Map<string, Uint8Array<ArrayBuffer>>(),
  /** Where the app's folders are, which on iOS changes with each update. */
  container: "file:///app",
  /** What the network gives a download. */
  download: jest.fn((url: string, signal?: AbortSignal) => fetch(url, { signal })),
  /** The latest of each that the app has made. */
  audio: undefined as ReturnType<typeof mockAudioPlayer> | undefined,
  video: undefined as ReturnType<typeof mockVideoPlayer> | undefined,
  pdf: undefined as PdfProps | undefined,
  setPdfPage: jest.fn(),
};
export const device = mockDevice;

jest.mock("expo-file-system", () => {
  const { disk } = mockDevice;
  class Directory {
    uri: string;
    constructor(...parts: (string | Directory)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    create() {}
  }
  class File extends Directory {
    static async downloadFileAsync(url: string, file: File, options: Record<string, any>) {
      const response = await mockDevice.download(url, options.signal);
      if (!response.ok) throw new Error(`Unable to download: ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      disk.set(file.uri, bytes);
      const totalBytes = Number(response.headers.get("Content-Length") ?? -1);
      options.onProgress({ bytesWritten: bytes.length, totalBytes });
      // The library always ends by reporting whatever it has as the whole.
      options.onProgress({ bytesWritten: bytes.length, totalBytes: bytes.length });
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    write(text: string) {
      disk.set(this.uri, new Uint8Array(Buffer.from(text)));
    }
    open() {
      return { readBytes: (count: number) => disk.get(this.uri)?.slice(0, count), close() {} };
    }
    async move(target: File) {
      disk.set(target.uri, disk.get(this.uri)!);
      this.delete();
      this.uri = target.uri;
    }
    delete() {
      disk.delete(this.uri);
    }
  }
  const Paths = {
    get cache() {
      return new Directory(mockDevice.container, "cache");
    },
    get document() {
      return new Directory(mockDevice.container, "documents");
    },
  };
  return { Directory, File, Paths };
});

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: (source: { uri: string }) => (mockDevice.audio = mockAudioPlayer(source)),
}));

jest.mock("expo-video", () => ({
  VideoView: require("react-native").View,
  useVideoPlayer: (uri: string, setUp: (player: object) => void) =>
    require("react").useMemo(() => {
      setUp((mockDevice.video = mockVideoPlayer(uri)));
      return mockDevice.video;
    }, [uri]),
}));

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({ type: "opened" })) }));

jest.mock("react-native-pdf", () => (props: PdfProps & { ref: object }) => {
  mockDevice.pdf = props;
  require("react").useImperativeHandle(props.ref, () => ({ setPage: mockDevice.setPdfPage }));
  return require("react").createElement(require("react-native").View, { testID: "pdf" });
});
