export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  /** The bytes from `start` up to, but not including, `end`. */
  read: (start: number, end: number) => Promise<Uint8Array>;
  /** Deletes any temporary copy. Never rejects. */
  discard: () => Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8, one piece at a time, so a file may outgrow memory. */
  content: Iterable<string> | AsyncIterable<string>;
}

export interface Printout {
  /** Without an extension. */
  name: string;
  /** A whole page that loads nothing, with its own `@page` rule and margins. */
  html: string;
  /** In points. */
  paper: { width: number; height: number };
}

/** Files come and go only through the system's own pickers and sheets. */
export interface Files {
  /** Null if the operator cancels. */
  pick: () => Promise<PickedFile | null>;
  /** False if the operator cancels. */
  save: (file: OutgoingFile) => Promise<boolean>;
  print: (printout: Printout) => Promise<void>;
}

/** A file that can't be used. The message says why, and what to do. */
export class BadFile extends Error {}
