import {join} from 'node:path';

import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const API_PATHS = /^\/(auth|account|sync|receipts|media|health)\b/;

export default defineConfig({
  plugins: [
    react(),
    // Keeps the panel's own files, and nothing else, so that it opens with no connection.
    VitePWA({
      manifest: false,
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg}', '**/*-latin-*.woff2'],
        navigateFallbackDenylist: [API_PATHS],
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
  resolve: {tsconfigPaths: true},
  css: {
    postcss: {
      plugins: [
        tailwindcss(join(import.meta.dirname, 'tailwind.config.ts')),
        autoprefixer(),
      ],
    },
  },
  build: {
    // The content security policy allows no font from a data: address.
    assetsInlineLimit: 0,
    // The spreadsheet reader is large, and runs only on the import page.
    chunkSizeWarningLimit: 1500,
  },
  server: {
    port: 5173,
    strictPort: true,
    proxy: {[API_PATHS.source]: process.env.API_URL ?? 'http://127.0.0.1:3000'},
  },
});
