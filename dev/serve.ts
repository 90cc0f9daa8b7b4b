import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig, runServer } from 'metro';

const HOST = '127.0.0.1';
const FILES: Record<string, [path: string, type: string]> = {
  '/': ['page.html', 'text/html; charset=utf-8'],
  '/capture.js': ['ports/captureWorklet.js', 'text/javascript'],
  '/icons.ttf': [
    '../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    'font/ttf',
  ],
};

function serveFiles(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const file = FILES[request.url?.split('?')[0] ?? ''];
  if (file) {
    response
      .writeHead(200, { 'Content-Type': file[1] })
      .end(readFileSync(join(__dirname, file[0])));
  } else {
    next();
  }
}

async function main(): Promise<void> {
  const port = Number(
    parseArgs({ options: { port: { type: 'string', default: '8080' } } }).values
      .port,
  );
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error('--port takes a number from 1 to 65535');
  }
  const config = await loadConfig({
    config: join(__dirname, 'metro.config.js'),
    port,
  });
  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [serveFiles],
  });
  console.log(`Clavija is at http://${HOST}:${port}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
