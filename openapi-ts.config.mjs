import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'lib/api/generated',
  plugins: [
    { name: '@hey-api/client-fetch', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    {
      name: '@hey-api/sdk',
      operations: { strategy: 'single', containerName: 'Api' },
      responseStyle: 'data',
      validator: { response: 'zod' },
    },
  ],
});
