import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function listFontFiles(): string[] {
  return readdirSync(resolveProjectPath('src/assets/fonts')).filter((name) =>
    name.endsWith('.ttf'),
  );
}
