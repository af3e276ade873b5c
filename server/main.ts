import { startServer } from './server';
import { readSettings } from './settings';

async function main() {
  const server = await startServer(readSettings(process.env));
  await new Promise(stop => process.on('SIGINT', stop).on('SIGTERM', stop));
  await server.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
