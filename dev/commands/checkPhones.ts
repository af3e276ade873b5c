// All that can be checked of the phone builds without Xcode or the Android SDK.
import { problemsInBundle, problemsInLinking } from './phones/problems';
import {
  compileWithHermes,
  linkedLibraries,
  makeBundle,
  PHONES,
} from './phones/tools';

async function checkPhones() {
  const libraries = await linkedLibraries();
  const problems = problemsInLinking(libraries);
  console.log(
    `${Object.keys(libraries).length} native libraries are autolinked`,
  );

  for (const phone of PHONES) {
    const bundle = await makeBundle(phone);
    const [compiled, found] = await Promise.all([
      compileWithHermes(bundle),
      problemsInBundle(bundle),
    ]);
    problems.push(...found);
    console.log(
      `${phone}: ${bundle.modules.size} modules bundled,`,
      compiled
        ? 'and compiled by Hermes'
        : 'but NOT compiled: Hermes has no compiler for this machine',
    );
  }

  if (problems.length > 0) {
    throw new Error(
      [...problems, 'See "Checks" in docs/phones.md.'].join('\n'),
    );
  }
}

checkPhones().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
