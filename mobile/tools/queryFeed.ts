/** `npm run --silent query:feed -- FEED_FILE`: a JSON reply for each JSON request line of stdin. */
import path from 'node:path';
import { createInterface } from 'node:readline';

import { answerRequest } from './answerRequest';
import { openFeedFile } from './openFeedFile';

async function queryFeed(feedArguments: string[]): Promise<void> {
  if (feedArguments.length !== 1)
    throw new Error('usage: npm run --silent query:feed -- FEED_FILE');
  // npm runs scripts in the package's directory, and reports the caller's in INIT_CWD.
  const timetable = await openFeedFile(path.resolve(process.env.INIT_CWD ?? '', feedArguments[0]));
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // Trimming also removes a byte order mark.
    const request = line.trim();
    if (request !== '') console.log(JSON.stringify(await answerRequest(timetable, request)));
  }
}

queryFeed(process.argv.slice(2)).catch((error: Error) => {
  console.error(`query:feed: ${error.message}`);
  process.exitCode = 1;
});
