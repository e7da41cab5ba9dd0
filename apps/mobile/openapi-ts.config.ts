import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../api/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-fetch', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', requests: false, dates: { offset: true } },
    {
      name: '@hey-api/sdk',
      client: false,
      responseStyle: 'data',
      validator: { response: 'zod' },
    },
  ],
});
