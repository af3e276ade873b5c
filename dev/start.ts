import { startDevShareServer } from './shareServer';
import { viteConfig } from './viteConfig';

async function start() {
  const { createServer } = await import('vite');
  const shareServer = await startDevShareServer();
  const app = await createServer(
    await viteConfig({
      port: Number(process.env.APP_PORT || 5173),
      shareServerUrl: shareServer?.url,
      realOpenLibrary: process.env.OPEN_LIBRARY === 'real',
    }),
  );
  await app.listen();
  console.log(`Frasario is running at ${app.resolvedUrls!.local[0]}`);
}

start().catch(error => {
  console.error(error.message);
  process.exit(1);
});
