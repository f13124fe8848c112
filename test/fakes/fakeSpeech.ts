import type {Speech} from '../../src/services/speech';

export class FakeSpeech implements Speech {
  readonly utterances: string[] = [];
  stopCount = 0;

  async speak(text: string): Promise<void> {
    this.utterances.push(text);
  }

  async stop(): Promise<void> {
    this.stopCount++;
  }
}
