const FILE_URI = /^(content|file):/i;

/** Sends a file from "Open with Waywiser" to "Import data", on cold and warm starts. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI.test(path)) return path;
  return `/backup/import?uri=${encodeURIComponent(path)}&openedAtMs=${Date.now()}`;
}
