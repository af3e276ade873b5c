import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { translateMessage, translator } from '../../src/i18n';
import { refuseIfTooLarge } from '../../src/notebook/importing/decode';
import { Refusal } from '../../src/utils/refusal';
import { describeImport } from '../describeImport';

function main([name, ...others]: string[]) {
  if (!name || others.length > 0) {
    throw new Error('Usage: npm run --silent import:preview -- FILE');
  }
  // npm runs a script in the project's root, and says where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  refuseIfTooLarge(statSync(file).size);
  const { notices, ...result } = describeImport(readFileSync(file));
  notices.forEach(notice => console.error(notice));
  console.log(JSON.stringify(result, null, 2));
}

try {
  main(process.argv.slice(2));
} catch (error) {
  console.error(
    error instanceof Refusal
      ? translateMessage(translator('en'), error)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
