export function discardPicture(uri: string): void {
  URL.revokeObjectURL(uri);
}
