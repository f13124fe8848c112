import Tts from 'react-native-tts';
import type {Speech} from '../../services/speech';

export function createSpeech(): Speech {
  return {
    async speak(text) {
      await Tts.getInitStatus();
      // On iOS this also selects the playback audio category, which sounds with the screen off and the ringer muted.
      await Tts.setDucking(true);
      await Tts.speak(text);
    },
    async stop() {
      await Tts.stop(false);
    },
  };
}
