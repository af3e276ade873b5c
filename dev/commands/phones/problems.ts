import { findMissingFeatures } from './missingFeatures';
import { OFF_LIMITS, REVIEWED, TRUSTED } from './reviewed';
import { PHONES, type Bundle, type LinkedLibraries } from './tools';

const packageOf = (module: string) =>
  module.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? '';

function strayModules({ modules }: Bundle) {
  return [...modules.keys()]
    .filter(module => /^(bench|dev|server|test)\//.test(module))
    .map(module => `${module} must not ship in the app`);
}

function unreviewedUses({ code, file, moduleAt }: Bundle) {
  return findMissingFeatures(code).flatMap(({ name, line, column }) => {
    const module = moduleAt(line, column);
    return TRUSTED.test(module) || REVIEWED[packageOf(module)]?.includes(name)
      ? []
      : [`${module} uses ${name}, which phones lack (${file}:${line})`];
  });
}

function usesThroughLibraries({ modules }: Bundle) {
  const own = [...modules].filter(([module]) => !packageOf(module));
  return Object.entries(OFF_LIMITS).flatMap(([name, pattern]) =>
    own
      .filter(([, source]) => pattern.test(source))
      .map(
        ([module]) =>
          `${module} makes a library use ${name}, which phones lack`,
      ),
  );
}

export function problemsInBundle(bundle: Bundle): string[] {
  return [
    ...strayModules(bundle),
    ...unreviewedUses(bundle),
    ...usesThroughLibraries(bundle),
  ];
}

export function problemsInLinking(libraries: LinkedLibraries): string[] {
  return Object.entries(libraries).flatMap(([name, { platforms }]) =>
    PHONES.filter(phone => !platforms[phone]).map(
      phone => `${name} is not linked on ${phone}`,
    ),
  );
}
