import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // `npm run test:release` reads the source map to verify that no dev or test module is bundled.
  sourcemap: true,
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@stationsklar/')),
});
