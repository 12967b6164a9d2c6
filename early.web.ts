// The build gives this a small script of its own, which runs while the browser compiles the rest of the app.
import { readAhead } from '@/src/store/readAhead';

void readAhead();

// The router compares names this way as it starts, and the first comparison loads the browser's collation tables.
setTimeout(() => 'a'.localeCompare('b'));
