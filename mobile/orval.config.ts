import { defineConfig } from 'orval';

export default defineConfig({
  aplomb: {
    input: '../server/api/openapi.yaml',
    output: {
      target: 'lib/api/generated.ts',
      // This client passes a per-call argument to the mutator. It does not import axios.
      client: 'axios-functions',
      prettier: true,
      override: { mutator: { path: 'lib/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
});
