/** Sizes are integers, which expo-print requires on Android. */
export interface Paper {
  readonly name: string;
  readonly widthPt: number;
  readonly heightPt: number;
  readonly marginPt: number;
}

export interface PrintDocument {
  /** The name that the recipient sees. */
  readonly fileName: string;
  /** Self-contained, with images as data URIs and an `@page` rule that agrees with `paper`. */
  readonly html: string;
  readonly paper: Paper;
}

export interface Printer {
  /** Renders a PDF and opens the share sheet. Also resolves on cancel; rejects on failure. */
  sharePdf(document: PrintDocument): Promise<void>;
}

export type PickTextFileResult =
  | { readonly status: 'picked'; readonly text: string }
  | { readonly status: 'cancelled' | 'too-large' | 'unreadable' };

export interface DocumentPicker {
  /** Opens the system's file picker. A file above `maxSizeBytes` is not read. */
  pickTextFile(maxSizeBytes: number): Promise<PickTextFileResult>;
}
