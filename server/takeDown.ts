import { SLUG_PATTERN } from '../contract/slug';
import { readSettings } from './settings';
import { openDatabase } from './store/database';
import { deleteLink, isKnownLink } from './store/links';

async function takeDown(slugOrAddress = '') {
  const slug = /\/shares\/([\w-]+)/.exec(slugOrAddress)?.[1] ?? slugOrAddress;
  if (!SLUG_PATTERN.test(slug)) {
    throw new Error('Usage: npm run server:take-down -- ADDRESS_OR_SLUG');
  }
  const database = await openDatabase(readSettings(process.env).databaseUrl);
  try {
    if (!(await isKnownLink(database.writes, slug))) {
      throw new Error('This database has no such link. Check the address.');
    }
    await deleteLink(database.writes, slug);
    console.log('The link is down, and its content and covers are erased.');
  } finally {
    await database.close();
  }
}

takeDown(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
