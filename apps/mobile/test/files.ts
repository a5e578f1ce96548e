/** The phone's files, by URI, as the picker, file system and share sheet stand-ins see them. */
export const phoneFiles = {
  contents: new Map<string, Uint8Array>(),
  /** What the person chooses when the picker next opens. */
  nextPick: null as { name: string; bytes: Uint8Array } | null,
  /** The URIs handed to the share sheet, oldest first. */
  shared: [] as string[],
};
