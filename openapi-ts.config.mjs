import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: 'src/services/generated',
    // The generated runtime assumes DOM types, which React Native lacks. Call sites stay checked.
    header: ['// Generated from server/openapi.json by `npm run generate`.', '// @ts-nocheck'],
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
      mutationOptions: false,
    },
  ],
});
