import {spawn} from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const VITE_ARGUMENTS = ['node_modules/vite/bin/vite.js', '--config', 'dev/vite.config.mts'];

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Starts the server of `npm run dev` on a free port, or uses the one that `PREVIEW_URL` names. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stop: () => {}};
  }
  const server = spawn(process.execPath, VITE_ARGUMENTS, {
    cwd: PROJECT_ROOT,
    env: {...process.env, NO_COLOR: '1', NODE_ENV: 'development'},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    server.on('exit', exitCode => reject(new Error(`Vite stopped with exit code ${exitCode}`)));
    server.stdout.on('data', output => {
      const url = /http:\/\/localhost:\d+\//.exec(String(output))?.[0];
      if (url) {
        resolve({url, stop: () => server.kill()});
      }
    });
  });
}
