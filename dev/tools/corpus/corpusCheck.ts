/** The result of comparing the app's output for a corpus file with its reference. */
export interface CorpusCheck {
  name: string;
  isPassed: boolean;
  detail: string;
}
