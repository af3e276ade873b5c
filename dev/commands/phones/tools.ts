import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { SourceMap } from 'node:module';
import { relative, sep } from 'node:path';
import { promisify } from 'node:util';

export const PHONES = ['android', 'ios'] as const;
export type Phone = (typeof PHONES)[number];

export interface Bundle {
  file: string;
  code: string;
  /** Each module's source, by its path from the project's root. */
  modules: Map<string, string>;
  moduleAt(line: number, column: number): string;
}

export type LinkedLibraries = Record<
  string,
  { platforms: Record<Phone, unknown> }
>;

const OUTPUT = '.cache/phones';

const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const run = (command: string, args: string[]) =>
  promisify(execFile)(command, args, { maxBuffer: Infinity });

const reactNative = (...args: string[]) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const fromRoot = (path: string) => relative('.', path).split(sep).join('/');

/** The bundle of a release build, which leaves minifying to Hermes. */
export async function makeBundle(phone: Phone): Promise<Bundle> {
  const file = `${OUTPUT}/${phone}.js`;
  await mkdir(OUTPUT, { recursive: true });
  await reactNative(
    'bundle',
    `--platform=${phone}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const map = new SourceMap(JSON.parse(await readFile(`${file}.map`, 'utf8')));
  const { sources, sourcesContent } = map.payload;
  return {
    file,
    code: await readFile(file, 'utf8'),
    modules: new Map(
      sources.map((path, index) => [
        fromRoot(path),
        sourcesContent[index] ?? '',
      ]),
    ),
    moduleAt(line, column) {
      const entry = map.findEntry(line - 1, column);
      return 'originalSource' in entry ? fromRoot(entry.originalSource) : file;
    },
  };
}

/** Resolves to false on a machine for which Hermes publishes no compiler. */
export async function compileWithHermes({ file }: Bundle): Promise<boolean> {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (compiler) {
    const args = ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file];
    await run(`node_modules/hermes-compiler/hermesc/${compiler}`, args);
  }
  return compiler !== undefined;
}

export async function linkedLibraries(): Promise<LinkedLibraries> {
  return JSON.parse((await reactNative('config')).stdout).dependencies;
}
