import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { PlayListCard } from '../../components/tactics/PlayListCard';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { ListCard } from '../../components/ui/ListCard';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { usePackets, usePlays } from '../../hooks/queries/useTactics';
import { useListSelection } from '../../hooks/useListSelection';
import { formatPacketSummary, getPacketSearchText } from '../../models/play/packet';
import { getPlaySearchText } from '../../models/play/play';
import { PLAY_TEMPLATES } from '../../models/play/templates/playTemplates';
import { toOptions } from '../../utils/collections';
import { filterBySearch, getInitials } from '../../utils/text';
import { PacketDetail } from './PacketDetailScreen';
import { PlayEditor } from './PlayEditorScreen';

const SECTION_OPTIONS = toOptions({ plays: 'Plays', packets: 'Packets' });

const SECTIONS = {
  plays: {
    route: { routeName: 'PlayEditor', paramName: 'playId' },
    search: { label: 'Search plays', placeholder: 'Name, field or note' },
    getSearchText: getPlaySearchText,
    noRecords: {
      icon: 'tactics',
      title: 'No plays yet',
      message: 'Tap New Play to start from a blank field or a coaching template.',
    },
    noMatches: { icon: 'search', title: 'No plays match', message: 'Try a name, a field or a word from a note.' },
    placeholder: { icon: 'tactics', title: 'The board appears here' },
    renderCard: (play, cardProps) => <PlayListCard play={play} {...cardProps} />,
    renderDetail: (playId, openItem) => <PlayEditor playId={playId} onDuplicated={openItem} />,
  },
  packets: {
    route: { routeName: 'PacketDetail', paramName: 'packetId' },
    search: { label: 'Search packets', placeholder: 'Name or opponent' },
    getSearchText: getPacketSearchText,
    noRecords: {
      icon: 'packet',
      title: 'No packets yet',
      message: 'Tap New Packet to gather a game’s plays and roster into one PDF.',
    },
    noMatches: { icon: 'search', title: 'No packets match', message: 'Try a name or an opponent.' },
    placeholder: { icon: 'packet', title: 'A packet’s plays appear here' },
    renderCard: (packet, cardProps) => (
      <ListCard
        title={packet.name}
        subtitle={formatPacketSummary(packet)}
        leading={<Avatar text={getInitials(packet.name)} />}
        {...cardProps}
      />
    ),
    renderDetail: (packetId) => <PacketDetail key={packetId} packetId={packetId} />,
  },
};

export function TacticsScreen({ navigation }) {
  const queries = { plays: usePlays(), packets: usePackets() };
  const [sectionName, setSectionName] = useState('plays');
  const [searchText, setSearchText] = useState('');
  const section = SECTIONS[sectionName];
  const query = queries[sectionName];
  const records = query.error ? [] : (query.data ?? []);
  const { selectedId, openItem } = useListSelection({ items: records, ...section.route });

  function showSection(name) {
    setSectionName(name);
    setSearchText('');
  }

  function startNewRecord(name, routeName) {
    showSection(name);
    navigation.navigate(routeName);
  }

  const isPlaybookEmpty = Object.values(queries).every(({ data }) => data?.length === 0);
  const figures = [
    { label: 'Plays', value: queries.plays.data?.length ?? '—' },
    { label: 'Packets', value: queries.packets.data?.length ?? '—' },
    { label: 'Templates', value: PLAY_TEMPLATES.length },
  ];
  const header = (
    <>
      <HeroCard eyebrow="Draw it, run it, print it" title="Playbook" figures={isPlaybookEmpty ? [] : figures}>
        <Columns>
          <Button icon="add" label="New Play" onPress={() => startNewRecord('plays', 'NewPlay')} />
          <Button
            variant="hero"
            icon="packetAdd"
            label="New Packet"
            onPress={() => startNewRecord('packets', 'PacketForm')}
          />
        </Columns>
      </HeroCard>
      <SegmentedTabs label="Playbook" options={SECTION_OPTIONS} value={sectionName} onChange={showSection} />
      {records.length > 0 && <SearchField {...section.search} value={searchText} onChange={setSearchText} />}
    </>
  );

  return (
    <SplitLayout detail={selectedId && section.renderDetail(selectedId, openItem)} placeholder={section.placeholder}>
      <ScreenFrame title="Tactics">
        <RecordList
          items={filterBySearch(records, searchText, section.getSearchText)}
          header={header}
          emptyState={
            <QueryBoundary query={query}>
              {() => <EmptyState {...(records.length === 0 ? section.noRecords : section.noMatches)} />}
            </QueryBoundary>
          }
          renderItem={(record) =>
            section.renderCard(record, { isSelected: record.id === selectedId, onPress: () => openItem(record.id) })
          }
        />
      </ScreenFrame>
    </SplitLayout>
  );
}
