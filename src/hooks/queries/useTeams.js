import { getTeamProfile, getTeamWithRoster, listTeams, listTeamsWithRosters } from '../../services/teamService';
import { useSnapshotQuery, useStoreQuery } from './useStoreQuery';

export const useTeams = () => useStoreQuery('teams', listTeams);

export const useTeamSnapshot = (teamId) => useSnapshotQuery('teamWithRoster', getTeamWithRoster, teamId);

export const useTeamsWithRosters = () => useStoreQuery('teamsWithRosters', listTeamsWithRosters);

export const useTeamProfile = (teamId) => useStoreQuery('teamProfile', getTeamProfile, teamId);
