import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["faults/*.test.ts"],
    testTimeout: 600_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 90_000 } },
  },
});
