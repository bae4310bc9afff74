import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// With SQLCipher, only the tests that open a phone's database run, and they do so on encrypted files.
const files = process.env.TEST_SQLCIPHER
  ? {
      include: [
        'tests/{sqlcipher,storage}/**/*.test.ts',
        'tests/released/device.test.ts',
        'tests/platform/database.test.ts',
      ],
    }
  : { include: ['tests/**/*.test.ts'], exclude: ['tests/sqlcipher'] };

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)).replace(/[\\/]$/, '') } },
  test: { ...files, testTimeout: 120_000, hookTimeout: 120_000 },
});
