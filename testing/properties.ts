import fc from "fast-check";

// Seeded, so that a failure repeats.
fc.configureGlobal({ seed: 20270106, numRuns: 200 });
