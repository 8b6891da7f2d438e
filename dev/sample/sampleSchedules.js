/**
 * `options` may hold `venue` (for an away game), `notes`, `overtime`, and `entry`: form (the default), live (scored
 * live with shot locations, and applied), inProgress or upcoming.
 */
const defineFixture = ([daysAgo, opponent, ourScore, theirScore, options]) => ({
  daysAgo,
  opponent,
  ourScore,
  theirScore,
  overtime: false,
  notes: '',
  entry: 'form',
  ...options,
});

export const HAWKS_SCHEDULE = [
  [392, 'Millbrook', 5, 12, { venue: 'Millbrook High' }],
  [385, 'East Pines', 9, 7],
  [378, 'Lakeview', 6, 8],
  [371, 'Northgate', 10, 6, { venue: 'Northgate Stadium' }],
  [60, 'Cedar Ridge', 12, 5],
  [55, 'Ashford Prep', 8, 10, { venue: 'Founders Field', notes: 'Clears: too slow against their ten-man ride.' }],
  [50, 'Westfield', 13, 7],
  [45, 'Oak Hollow', 15, 4, { venue: 'Oak Hollow Park' }],
  [39, 'Bayport', 11, 9],
  [34, 'Kingsley', 9, 10, { venue: 'Kingsley Academy', overtime: true }],
  [29, 'Fairhaven', 14, 8, { notes: 'Player roles: Ito moved up to the second midfield line and earned it.' }],
  [23, 'Stonebridge', 12, 9, { venue: 'Stonebridge Turf' }],
  [18, 'Granite Falls', 13, 6],
  [11, 'East Pines', 14, 6, { venue: 'Pines Park', entry: 'live' }],
  [8, 'Millbrook', 7, 11, { notes: 'Practice lessons: the second slide was late all day. Run 4-on-3 on Monday.' }],
  [
    4,
    'Lakeview',
    9,
    8,
    {
      venue: 'Lakeview Turf',
      overtime: true,
      entry: 'live',
      notes:
        'Rides: the deep zone ride forced their long poles to carry.\nClears: Reyes found the far wing every time.',
    },
  ],
  [0, 'Northgate', 6, 4, { entry: 'inProgress' }],
  [-5, 'Cedar Ridge', 0, 0, { venue: 'Cedar Ridge High', entry: 'upcoming', notes: 'The bus leaves at 2:30.' }],
].map(defineFixture);

export const STORM_SCHEDULE = [
  [388, 'Brookside', 9, 13, { venue: 'Brookside Commons' }],
  [374, 'Maple Grove', 12, 10],
  [58, 'Maple Grove', 14, 8],
  [51, 'Seaview', 11, 12, { venue: 'Seaview Athletic Park' }],
  [44, 'Highland', 16, 7],
  [37, 'Trinity', 12, 11, { venue: 'Trinity Green', overtime: true }],
  [30, 'Elm Valley', 13, 9, { notes: 'Practice lessons: box out on the circle before going for the ball.' }],
  [22, 'Summit', 8, 13, { venue: 'Summit Field' }],
  [15, 'Clearwater', 15, 6],
  [6, 'Brookside', 12, 10, { entry: 'live', notes: 'Rides: doubling the first outlet pass turned the game.' }],
].map(defineFixture);

export const FOLLOWED_PLAYER_SCHEDULE = [
  [383, 'Valley Vipers', 6, 9, { venue: 'Valley Sports Complex' }],
  [376, 'Coastal Elite', 8, 7],
  [56, 'Coastal Elite', 10, 7],
  [49, 'Valley Vipers', 8, 11, { venue: 'Valley Sports Complex' }],
  [42, 'Metro United', 12, 6],
  [35, 'Blue Herons', 9, 9, { venue: 'Heron Point' }],
  [28, 'North Stars', 11, 10, { overtime: true, notes: 'Played the whole of overtime.' }],
  [21, 'Redwood Select', 7, 10, { venue: 'Redwood Park' }],
  [14, 'Iron City', 13, 8],
  [7, 'Valley Vipers', 11, 8, { entry: 'live', notes: 'Practice lessons: keep working on the right-handed finish.' }],
].map(defineFixture);
