import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LiveGameButtons } from '../../components/live/LiveGameButtons';
import { GameReportButtons } from '../../components/reports/GameReportButtons';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useGameDetail } from '../../hooks/queries/useGames';
import { useGameSessions } from '../../hooks/queries/useLiveSessions';
import { getOpponentLabel } from '../../models/game';
import { hasShotChart } from '../../models/shots/shots';
import { toOptions } from '../../utils/collections';
import { BoxScoreSection } from './detail/BoxScoreSection';
import { EventsSection } from './detail/EventsSection';
import { GameActions } from './detail/GameActions';
import { GameHero } from './detail/GameHero';
import { LiveScoreNotice } from './detail/LiveScoreNotice';
import { NotesSection } from './detail/NotesSection';
import { PeriodScorePanel } from './detail/PeriodScorePanel';
import { ShotsSection } from './detail/ShotsSection';

const SECTION_OPTIONS = toOptions({ boxScore: 'Box score', events: 'Events', shots: 'Shots', notes: 'Notes' });

function GameDetailBody({ detail, onEdit }) {
  const { game } = detail;
  const [section, setSection] = useState('boxScore');
  const { data: sessions = [] } = useGameSessions(game.id);
  const sectionOptions = SECTION_OPTIONS.filter(({ value }) => value !== 'shots' || sessions.some(hasShotChart));
  return (
    <ScrollBody>
      <GameHero detail={detail} />
      {game.status === 'draft' ? (
        <Notice
          message="This draft counts nowhere until you save it."
          action={<Button label="Finish" accessibleName="Finish draft" onPress={onEdit} />}
        />
      ) : (
        <>
          <LiveScoreNotice gameId={game.id} />
          <LiveGameButtons gameId={game.id} />
          <GameReportButtons gameId={game.id} />
        </>
      )}
      <PeriodScorePanel detail={detail} />
      <SegmentedTabs label="Game sections" options={sectionOptions} value={section} onChange={setSection} />
      {section === 'boxScore' && <BoxScoreSection detail={detail} onEdit={() => onEdit('players')} />}
      {section === 'events' && <EventsSection detail={detail} onEdit={() => onEdit('events')} />}
      {section === 'shots' && <ShotsSection game={game} />}
      {section === 'notes' && <NotesSection detail={detail} onEdit={() => onEdit('notes')} />}
    </ScrollBody>
  );
}

/** The detail pane on a tablet, and the body of GameDetailScreen on a phone. */
export function GameDetail({ gameId, onBack }) {
  const navigation = useNavigation();
  const detailQuery = useGameDetail(gameId);
  const detail = detailQuery.error ? null : detailQuery.data;
  const openEditor = (section) => navigation.navigate('GameForm', { gameId, section });
  const headerButtons = (detail || detailQuery.error) && (
    <GameActions gameId={gameId} isLoaded={Boolean(detail)} onEdit={openEditor} onDeleted={onBack} />
  );

  return (
    <ScreenFrame
      title={detail ? `vs ${getOpponentLabel(detail.game)}` : 'Game'}
      onBack={onBack}
      actions={headerButtons}
    >
      <QueryBoundary query={detailQuery} missingTitle="This game no longer exists">
        {() => <GameDetailBody detail={detail} onEdit={openEditor} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function GameDetailScreen({ navigation, route }) {
  return <GameDetail gameId={route.params.gameId} onBack={navigation.goBack} />;
}
