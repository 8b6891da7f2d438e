export const LIVE_ROUTES = {
  LiveApply: () => require('../../screens/live/LiveApplyScreen').LiveApplyScreen,
  LiveHistory: () => require('../../screens/live/LiveHistoryScreen').LiveHistoryScreen,
  LiveScoring: () => require('../../screens/live/LiveScoringScreen').LiveScoringScreen,
  LiveSetup: () => require('../../screens/live/LiveSetupScreen').LiveSetupScreen,
  LiveStart: () => require('../../screens/live/LiveStartScreen').LiveStartScreen,
  ShotChart: () => require('../../screens/shots/ShotChartScreen').ShotChartScreen,
};
