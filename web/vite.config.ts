import type {IncomingMessage} from 'node:http';
import {join} from 'node:path';

import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:3000';

/** The panel uses `fetch` only to call the API, and a browser marks such requests. */
function isApiCall({headers}: IncomingMessage): boolean {
  return (
    headers['sec-fetch-dest'] === 'empty' &&
    headers['sec-fetch-mode'] === 'cors'
  );
}

export default defineConfig({
  plugins: [
    react(),
    // Keeps the panel's own files, and nothing else, so that it opens with no connection.
    VitePWA({
      manifest: false,
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg}', '**/*-latin-*.woff2'],
        // The server's own addresses that people open in a browser.
        navigateFallbackDenylist: [
          /^\/health$/,
          /^\/s\//,
          /^\/(privacy|delete-account)(\?|$)/,
        ],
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
    proxy: {
      '/s/': API_URL,
      '/privacy': API_URL,
      '/delete-account': API_URL,
      '/': {
        target: API_URL,
        bypass: request => (isApiCall(request) ? undefined : request.url),
      },
    },
  },
});
