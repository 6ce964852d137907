const MB = 1024 * 1024;

/** Lengths are in characters and sizes in bytes. Forms and the server both read them here. */
export const LIMITS = {
  name: 120,
  title: 200,
  line: 300,
  link: 2000,
  longText: 50_000,
  letterSubject: 150,
  letterBody: 5000,
  passwordMin: 8,
  passwordMax: 200,
  /** Wrong passwords or codes in one window, for one account from one address, device or session. */
  attempts: 10,
  attemptMinutes: 15,
  capacity: 1_000_000,
  income: 10_000_000,
  defaultPage: 20,
  page: 100,
  prayerDaysPerRead: 400,
  prayerDaysPerWrite: 30_000,
  jsonBytes: 1 * MB,
  bulkJsonBytes: 10 * MB,
  pictureBytes: 25 * MB,
  audioBytes: 500 * MB,
  pdfBytes: 200 * MB,
  importBytes: 5 * MB,
} as const;
