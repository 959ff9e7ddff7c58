import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...slow,
          name: 'node',
          include: ['{core,server,scripts,e2e/contract}/**/*.test.ts'],
          exclude: ['**/*.pg.test.ts', '**/node_modules/**'],
        },
      },
      { test: { ...slow, name: 'postgres', include: ['server/**/*.pg.test.ts'] } },
      'e2e/vitest.config.ts',
    ],
  },
});
