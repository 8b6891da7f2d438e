export const TACTICS_TABS = {
  Tactics: { icon: 'tactics', getComponent: () => require('../../screens/tactics/TacticsScreen').TacticsScreen },
};

export const TACTICS_ROUTES = {
  NewPlay: () => require('../../screens/tactics/NewPlayScreen').NewPlayScreen,
  PacketDetail: () => require('../../screens/tactics/PacketDetailScreen').PacketDetailScreen,
  PacketForm: () => require('../../screens/tactics/PacketFormScreen').PacketFormScreen,
  PlayEditor: () => require('../../screens/tactics/PlayEditorScreen').PlayEditorScreen,
  PlayPreview: () => require('../../screens/tactics/PlayPreviewScreen').PlayPreviewScreen,
};
