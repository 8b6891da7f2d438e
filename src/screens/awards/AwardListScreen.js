import { AwardListCard } from '../../components/awards/AwardListCard';
import { SearchableListLayout } from '../../components/layout/SearchableListLayout';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { useAwards } from '../../hooks/queries/useAwards';
import { getAwardSearchText } from '../../models/award';
import { formatCount } from '../../utils/text';
import { AwardDetail } from './AwardDetailScreen';

const NO_AWARDS = {
  icon: 'award',
  title: 'No awards yet',
  message: 'Add a player’s or a team’s first one, with a photo of the trophy or the certificate.',
};
const SEARCH = {
  label: 'Search awards',
  placeholder: 'Title, player, team or year',
  getText: getAwardSearchText,
  emptyState: { icon: 'search', title: 'No awards match', message: 'Try a title, a player, a team or a year.' },
};
const DETAIL = {
  Component: AwardDetail,
  routeName: 'AwardDetail',
  paramName: 'awardId',
  placeholder: { icon: 'award', title: 'An award and its images appear here' },
};

export function AwardListScreen({ navigation }) {
  const awardsQuery = useAwards();

  const renderHeader = (awards) => (
    <HeroCard
      eyebrow="Trophy case"
      title={awards.length === 0 ? 'Keep what they earned' : formatCount(awards.length, 'award')}
    >
      <Button label="New Award" icon="add" onPress={() => navigation.navigate('AwardForm')} />
    </HeroCard>
  );
  return (
    <SearchableListLayout
      title="Awards"
      onBack={navigation.goBack}
      query={awardsQuery}
      search={SEARCH}
      detail={DETAIL}
      emptyState={NO_AWARDS}
      renderHeader={renderHeader}
      renderCard={(award, cardProps) => <AwardListCard award={award} {...cardProps} />}
    />
  );
}
