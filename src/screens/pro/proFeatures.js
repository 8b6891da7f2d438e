import { RECRUITING_SHEET_THUMBNAIL, SEASON_BOOK_THUMBNAIL, SHOT_CHART_THUMBNAIL } from '../../drawing/proThumbnails';

export const PRO_FEATURES = [
  {
    key: 'recruitingSheet',
    title: 'Recruiting sheet',
    description: 'One page to send to coaches: photo, position, stats by season and career, a trend and awards.',
    directions: 'Open a player and tap Share stats.',
    thumbnail: RECRUITING_SHEET_THUMBNAIL,
    linkLabel: 'Choose a player',
    openFeature: (navigation) => navigation.navigate('PlayerList'),
  },
  {
    key: 'seasonBook',
    title: 'Season book',
    description: 'The whole season as one PDF to keep: a cover, results, leaders, charts and every box score.',
    directions: 'In Stats, tap More under the filters.',
    thumbnail: SEASON_BOOK_THUMBNAIL,
    linkLabel: 'Choose a season',
    openFeature: (navigation) => navigation.popTo('Tabs', { screen: 'Stats' }),
  },
  {
    key: 'shotCharts',
    title: 'Season shot charts',
    description: 'Where the goals come from, for any player or season, with the percentage from each zone.',
    directions: 'Turn on Track shot locations in live setup to fill it.',
    thumbnail: SHOT_CHART_THUMBNAIL,
    linkLabel: 'Open the chart',
    openFeature: (navigation) => navigation.navigate('ShotChart', { filter: null }),
  },
];
