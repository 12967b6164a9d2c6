// The real server, with a clock that the test process moves by sending it a time.
import { serve } from '@/server/main';

let offset = Number(process.argv[2]) - Date.now();

process.on('message', (time: number) => {
  offset = time - Date.now();
  process.send!('moved');
});
process.on('disconnect', () => process.exit());

void serve({ now: () => new Date(Date.now() + offset) });
