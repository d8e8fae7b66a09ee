/** Compiles the page's scripts and style sheets with Vite, in memory. */
import { fileURLToPath } from 'node:url';
import { build, type BuildOptions } from 'vite';

const CALLER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
/** The first versions that can encrypt audio frames. */
const CALL_TARGET = ['chrome86', 'safari15.4', 'firefox117'];
/** The first versions with `import()`. They cannot call, but they get a working "Copy link". */
const SHELL_TARGET = ['chrome63', 'safari11.1', 'firefox67'];

export interface Bundles {
  shellScript: string;
  shellStyles: string;
  callScript: string;
  callStyles: string;
}

async function compileEntry(
  options: BuildOptions,
  define: Record<string, string> = {},
): Promise<string> {
  const result = await build({
    root: CALLER_DIRECTORY,
    configFile: false,
    envDir: false,
    logLevel: 'warn',
    define,
    build: { write: false, modulePreload: false, reportCompressedSize: false, ...options },
  });
  const files = [result].flat().flatMap((bundle) => ('output' in bundle ? bundle.output : []));
  const [file] = files;
  if (!file || files.length > 1) throw new Error(`Vite emitted ${files.length} files, expected 1`);
  return (file.type === 'chunk' ? file.code : Buffer.from(file.source).toString()).trim();
}

function compileStyles(input: string, target: string[]): Promise<string> {
  return compileEntry({ target, rolldownOptions: { input } });
}

function compileShellScript(): Promise<string> {
  // Library mode leaves `import()` without Vite's preload wrapper.
  return compileEntry({
    target: SHELL_TARGET,
    lib: { entry: 'shell/main.ts', formats: ['iife'], name: 'shell' },
  });
}

function compileCallScript(callStyles: string): Promise<string> {
  return compileEntry(
    {
      target: CALL_TARGET,
      rolldownOptions: { input: 'call/main.ts', preserveEntrySignatures: 'strict' },
    },
    { CALL_STYLES: JSON.stringify(callStyles) },
  );
}

export async function compileBundles(): Promise<Bundles> {
  // Vite reads NODE_ENV to pick libraries' development builds, and also writes it. The dev entry and
  // the tests must get the page that ships, and keep their own environment.
  const originalNodeEnv = process.env.NODE_ENV;
  process.env.NODE_ENV = 'production';
  try {
    const [shellScript, shellStyles, callStyles] = await Promise.all([
      compileShellScript(),
      compileStyles('shell/shell.css', SHELL_TARGET),
      compileStyles('call/call.css', CALL_TARGET),
    ]);
    return {
      shellScript,
      shellStyles,
      callStyles,
      callScript: await compileCallScript(callStyles),
    };
  } finally {
    if (originalNodeEnv === undefined) delete process.env.NODE_ENV;
    else process.env.NODE_ENV = originalNodeEnv;
  }
}
