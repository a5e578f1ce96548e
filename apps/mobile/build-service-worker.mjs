import { generateSW } from 'workbox-build';

// Runs after the web export. See lib/offline-app.web.ts.
await generateSW({
  globDirectory: 'dist',
  // The camera's QR decoder is under pnpm's dot folder, which `**` passes over.
  globPatterns: ['**/*.{html,js,css,woff2}', 'assets/**/.pnpm/**/*.wasm'],
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 5_000_000,
  swDest: 'dist/service-worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  // Pages come from the server whenever it answers, so a release shows at once and no pass is stored.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: '/index.html' } },
    },
  ],
});
