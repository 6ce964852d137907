import { defineConfig } from "vitest/config";

const folder = (name: string): string => `${import.meta.dirname}/${name}`;

export default defineConfig({
  resolve: {
    alias: { "@shared": folder("shared"), "@server": folder("server"), "@testing": folder("testing") },
  },
  test: {
    include: ["{server,shared,scripts}/**/*.test.ts"],
    setupFiles: ["testing/properties.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
