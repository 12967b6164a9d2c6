import closeWithGrace from 'close-with-grace';
import { serve } from './main';

async function main(): Promise<void> {
  const server = await serve();
  closeWithGrace(() => server.close());
}

void main();
