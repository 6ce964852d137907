jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// Stands in for the phone's notification centre. A test reads and sets its state through `device`.
jest.mock("expo-notifications", () => {
  const device = {
    permission: { granted: false, canAskAgain: true },
    /** What the member will answer when asked. */
    willAllow: true,
    waiting: new Map(),
    mostWaiting: 0,
    raised: [] as unknown[],
    lastTap: null as unknown,
    tapListeners: new Set(),
  };
  return {
    device,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: async () => device.permission,
    requestPermissionsAsync: async () => {
      if (device.permission.canAskAgain)
        device.permission = { granted: device.willAllow, canAskAgain: false };
      return device.permission;
    },
    getAllScheduledNotificationsAsync: async () => [...device.waiting.values()],
    cancelScheduledNotificationAsync: async (id: string) => void device.waiting.delete(id),
    scheduleNotificationAsync: async (request: { identifier: string; trigger: { date?: number } | null }) => {
      if (request.trigger?.date) device.waiting.set(request.identifier, request);
      else device.raised.push(request);
      device.mostWaiting = Math.max(device.mostWaiting, device.waiting.size);
      return request.identifier;
    },
    getLastNotificationResponse: () => device.lastTap,
    clearLastNotificationResponse: () => void (device.lastTap = null),
    addNotificationResponseReceivedListener: (listener: unknown) => {
      device.tapListeners.add(listener);
      return { remove: () => device.tapListeners.delete(listener) };
    },
  };
});
