export interface Speech {
  /** Lowers other audio while it speaks. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
