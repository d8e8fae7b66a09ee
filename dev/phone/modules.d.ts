declare module '*.css';

/** The build of sql.js that embeds its WebAssembly, so that the bundler needs no configuration. */
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
