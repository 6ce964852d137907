function load(hasCrashReports: boolean, sdk: () => object) {
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig: { extra: { hasCrashReports } } }));
  jest.doMock("@react-native-firebase/crashlytics", sdk);
  return require("./crashReports");
}

test("with Firebase's files, Crashlytics is started and given the error and nothing else", () => {
  const calls = [];
  const sdk = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) => (calls.push([name, ...args]), "instance"),
    },
  );
  const crash = new Error("Broken screen");
  load(true, () => sdk).reportCrash(crash);
  expect(calls).toEqual([["getCrashlytics"], ["recordError", "instance", crash]]);
});

test("without them, Firebase is never loaded", () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const sdk = jest.fn();
  load(false, sdk).reportCrash("crash");
  expect(sdk).not.toHaveBeenCalled();
  expect(logged).toHaveBeenCalledWith("crash");
});
