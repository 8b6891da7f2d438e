import { savePacket } from '../../src/services/packetService';
import { createPlayFromTemplate } from '../../src/services/playService';

const PACKET_TEMPLATE_IDS = ['mens-2-3-1', 'mens-3-3-man-up', 'mens-clear'];
const OTHER_TEMPLATE_IDS = ['womens-draw', 'womens-free-position'];

const getPlayId = (templateId) => `sample-play-${templateId}`;

/** Saves five plays, and a packet of three of them for the game `gameId`. */
export async function seedSamplePlays(context, { gameId }) {
  for (const templateId of [...OTHER_TEMPLATE_IDS, ...PACKET_TEMPLATE_IDS]) {
    await createPlayFromTemplate(context, { id: getPlayId(templateId), templateId });
  }
  await savePacket(context, {
    id: 'sample-packet',
    name: 'Game-day plan',
    gameId,
    playIds: PACKET_TEMPLATE_IDS.map(getPlayId),
  });
}
