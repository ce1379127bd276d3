import { resolve } from 'node:path';

/**
 * Returns the Playwright `webServer` option that builds the preview in `mode`
 * and serves it on `port`. Unlike a dev server, it can run beside `npm run dev`.
 */
export function createWebServerConfig(
  mode: 'development' | 'production',
  port: number,
) {
  const viteOptions = `--config dev/vite.config.mts --mode ${mode} --outDir ../dist/${mode}`;
  return {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: resolve(__dirname, '..'),
    env: { NODE_ENV: mode },
    port,
    timeout: 180_000,
  };
}
