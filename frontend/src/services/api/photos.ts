/** A preview is about a tenth of the photo's bytes. */
export function photoPath(id: string, size: 'full' | 'preview'): string {
  return `/photos/${id}?size=${size}`;
}

export function screenshotPath(reportId: string): string {
  return `/feedback/${reportId}/screenshot`;
}
