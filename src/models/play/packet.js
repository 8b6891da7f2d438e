import { formatCount, joinParts } from '../../utils/text';
import { getOpponentLabel } from '../game';
import { formatLongDate } from '../localDate';

export const PACKET_DEFAULTS = { name: '', gameId: null, playIds: [] };

export const formatPacketGame = (game) => joinParts(`vs ${getOpponentLabel(game)}`, formatLongDate(game.date));

export const formatPacketSummary = ({ game, plays }) =>
  joinParts(formatCount(plays.length, 'play'), game && formatPacketGame(game));

export const getPacketSearchText = (packet) => `${packet.name} ${formatPacketSummary(packet)}`;
