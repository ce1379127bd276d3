// The file system and the camera speak in paths, the pickers and sheets in URIs.

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
