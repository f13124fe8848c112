import type {
  FlyoverAppMessage,
  FlyoverPageMessage,
  FlyoverScene,
} from '../../src/lib/flyover/protocol';
import {getFlyoverDurationS} from '../../src/lib/flyover/timeline';
import {loadFonts} from '../shared/loadFonts';
import {openChannel} from '../shared/openChannel';
import {createRenderer} from './createRenderer';
import './page.css';
import {Player} from './player';
import {TileStore} from './tileStore';

const tileStore = new TileStore();
let player: Player | null = null;

function reportFailure(): void {
  player?.setRate(0);
  sendMessage({type: 'failed'});
}

async function showScene(scene: FlyoverScene, timeS: number): Promise<void> {
  await loadFonts();
  player = new Player(
    await createRenderer(scene, tileStore, reportFailure),
    getFlyoverDurationS(scene.distanceM),
    sendMessage,
  );
  player.seek(timeS);
  sendMessage({type: 'ready'});
}

const sendMessage = openChannel<FlyoverAppMessage, FlyoverPageMessage>(
  message => {
    switch (message.type) {
      case 'addTile':
        tileStore.addTile(message);
        break;
      case 'showScene':
        showScene(message.scene, message.timeS).catch(reportFailure);
        break;
      case 'setRate':
        player?.setRate(message.rate);
        break;
      case 'seek':
        player?.seek(message.timeS);
        break;
    }
  },
);
sendMessage({type: 'started'});
