import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { shareRecruitingSheet } from '../../services/reports/recruitingSheet/recruitingSheet';
import { listSeasonBooks, shareSeasonBook } from '../../services/reports/seasonBook/seasonBook';
import { joinParts } from '../../utils/text';
import { useIsPro } from './useIsPro';

/** Lists the menu items of the Pro PDFs for `filter`. While Pro is not owned, each one opens the Pro screen. */
export function useProExports(filter) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const isPro = useIsPro();

  async function chooseSeasonBook() {
    const books = await listSeasonBooks(context, filter);
    if (books.length === 1) return shareSeasonBook(context, books[0].filter);
    const items = books.map((book) => ({
      label: joinParts(book.title, book.subtitle),
      onSelect: () => shareSeasonBook(context, book.filter),
    }));
    return showMenu({ title: 'Which season?', items });
  }

  const recruitingSheetItem = {
    key: 'recruitingSheet',
    icon: 'player',
    label: 'Recruiting sheet',
    description: 'The career on one page, for coaches',
    onSelect: () => shareRecruitingSheet(context, filter.playerId),
  };
  const seasonBookItem = {
    key: 'seasonBook',
    icon: 'packet',
    label: 'Season book',
    description: 'Results, charts and every game',
    onSelect: chooseSeasonBook,
  };
  const lockItem = (item) => ({
    ...item,
    icon: 'lock',
    description: joinParts('Pro', item.description),
    onSelect: () => navigation.navigate('Pro', { featureKey: item.key }),
  });

  const items = filter.playerId ? [recruitingSheetItem, seasonBookItem] : [seasonBookItem];
  return isPro ? items : items.map(lockItem);
}
