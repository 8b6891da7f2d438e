// Every person and team here is fictional.

/** `usage` weights how often the player appears in the generated plays. The first goalkeeper starts. */
const definePlayer = ([jerseyText, firstName, lastName, position, usage, hand = 'right', notes = '']) => ({
  id: `sample-${lastName.toLowerCase().replace(/\W/g, '')}`,
  firstName,
  lastName,
  jerseyText,
  position,
  hand,
  notes,
  usage,
});

export const HAWKS_ROSTER = [
  ['22', 'Miles', 'Grant', 'attack', 10, 'left', 'Captain. Runs the offense from X.'],
  ['7', 'Theo', 'Marsh', 'attack', 8],
  ['2', 'Erik', 'Lund', 'attack', 6, 'both'],
  ['9', 'Luka', 'Novak', 'attack', 2],
  ['3', 'Dev', 'Patel', 'midfield', 9, 'both', 'First midfield line and man-up.'],
  ['14', 'Cole', 'Vance', 'midfield', 7],
  ['5', 'Ryan', 'Chen', 'midfield', 6, 'left'],
  ['11', 'Kenji', 'Ito', 'midfield', 4],
  ['8', 'Mateo', 'Diaz', 'midfield', 3],
  ['12', 'Jonah', 'Frost', 'midfield', 3],
  ['17', 'Aidan', 'Quinn', 'midfield', 2, 'left'],
  ['18', 'Nico', 'Silva', 'faceoff', 9],
  ['27', 'Marco', 'Ruiz', 'faceoff', 2],
  ['00', 'Chidi', 'Okafor', 'lsm', 8],
  ['19', 'Daniel', 'Park', 'lsm', 3],
  ['40', 'Wyatt', 'Nash', 'defense', 9, 'right', 'Captain. Takes the top attacker.'],
  ['4', 'Sam', 'Boyd', 'defense', 7],
  ['24', 'Finn', 'Kerr', 'defense', 7, 'left'],
  ['33', 'Isaac', 'Oakes', 'defense', 3],
  ['44', 'Ben', 'Yoon', 'defense', 2],
  ['1', 'José', 'Reyes', 'goalkeeper', 8, 'right', 'Strong outlet pass. Working on low shots off-stick.'],
  ['30', 'Owen', 'Shaw', 'goalkeeper', 8, 'left'],
].map(definePlayer);

export const STORM_ROSTER = [
  ['10', 'Harper', 'Ellis', 'attack', 10, 'both', 'Captain. Calls the plays from behind.'],
  ['4', 'Zoë', 'Laurent', 'attack', 8, 'left'],
  ['21', 'Priya', 'Raman', 'attack', 6],
  ['13', 'Lucy', 'Whitfield', 'attack', 4],
  ['26', 'Nora', 'Haddad', 'attack', 2],
  ['7', 'Imani', 'Cole', 'midfield', 10, 'right', 'Takes the draw.'],
  ['15', 'Sofía', 'Mendez', 'midfield', 7],
  ['2', 'Claire', 'O’Neill', 'midfield', 6, 'left'],
  ['19', 'Hana', 'Sato', 'midfield', 3],
  ['23', 'Tess', 'Abbott', 'midfield', 2],
  ['5', 'Jordan', 'Pike', 'defense', 9],
  ['11', 'Amara', 'Bello', 'defense', 8],
  ['17', 'Riley', 'Kowalski', 'defense', 7],
  ['28', 'Grace', 'Lindqvist', 'defense', 5, 'left'],
  ['32', 'Elena', 'Russo', 'defense', 2],
  ['1', 'Morgan', 'Tate', 'goalkeeper', 8],
  ['35', 'Leah', 'Fischer', 'goalkeeper', 8],
].map(definePlayer);

export const FOLLOWED_PLAYER = definePlayer([
  '16',
  'Maya',
  'Brooks',
  'midfield',
  12,
  'left',
  'Second year of club lacrosse. Aiming for 40 draw controls this season.',
]);

export const HAWKS = {
  id: 'sample-hawks',
  name: 'Riverside Hawks',
  shortName: 'Hawks',
  homeField: 'Hawk Field',
  discipline: 'boys',
};

export const STORM = {
  id: 'sample-storm',
  name: 'Harbor Storm',
  shortName: 'Storm',
  homeField: 'Harbor Stadium',
  discipline: 'girls',
};
