// Runs React Native's codegen, the first step of both native builds, on every native package.
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  const flags = ['--platform', platform, '--outputPath', outputDirectory, '--source', 'app'];
  const log = execFileSync('npx', ['react-native', 'codegen', ...flags], { encoding: 'utf8' });
  const headers = readdirSync(outputDirectory, { recursive: true }).filter(name =>
    name.endsWith('.h'),
  );
  if (headers.length === 0) {
    throw new Error(`Codegen wrote no header to ${outputDirectory}:\n${log}`);
  }
  console.log(`${platform}: codegen wrote ${headers.length} headers`);
}
