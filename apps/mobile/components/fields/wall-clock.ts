/** A time as a clock on the wall shows it, with no zone: the server decides whose wall. */
export const WALL_CLOCK_FORMATS = {
  datetime: 'YYYY-MM-DDTHH:mm',
  date: 'YYYY-MM-DD',
  time: 'HH:mm',
} as const;

export interface WallClockInputProps {
  label: string;
  mode: keyof typeof WALL_CLOCK_FORMATS;
  /** In the mode's format, or empty. */
  value: string;
  onChange: (value: string) => void;
}
