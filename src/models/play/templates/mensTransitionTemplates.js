const GOALKEEPERS = { G: [30, 93.2], theirG: [30, 16.8] };

export const MENS_TRANSITION_TEMPLATES = [
  {
    id: 'mens-clear',
    name: 'Settled clear',
    summary: 'Clear, 7 v 6 in our half',
    fieldType: 'mensFull',
    players: {
      D1: [21, 90],
      D2: [39, 90],
      D3: [30, 83],
      M1: [19, 74],
      M2: [30, 71],
      M3: [41, 74],
      A1: [14, 34],
      A2: [30, 31],
      A3: [46, 34],
    },
    opponents: {
      attack1: [17, 83],
      attack2: [36, 80],
      attack3: [44, 83],
      midfield1: [20, 64],
      midfield2: [35, 63],
      midfield3: [43, 63],
      defense1: [17, 28],
      defense2: [30, 25],
      defense3: [43, 28],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'G',
    steps: [
      {
        note: 'After the save the goalkeeper has four seconds, and steps out behind. D1 and D2 break wide, and the midfield spreads upfield.',
        runs: {
          G: [
            [37, 97],
            [30, 103],
          ],
          D1: [
            [12, 88],
            [6, 93],
          ],
          D2: [
            [48, 88],
            [54, 93],
          ],
          M1: [
            [9, 70],
            [7, 58],
          ],
          M2: [[28, 58]],
          M3: [
            [51, 70],
            [53, 58],
          ],
          D3: [[26, 74]],
        },
        passesAfter: ['G', 'D1'],
        shifts: {
          attack1: [9, 85],
          attack2: [21, 79],
          attack3: [28, 86],
          midfield1: [12, 62],
          midfield2: [33, 61],
          midfield3: [47, 61],
        },
      },
      {
        note: 'Four of ours face three riders, so one is always free. When they shift to D1, redirect behind the goal to D2, who runs it upfield.',
        passesBefore: ['D1', 'G', 'D2'],
        runs: { D2: [[54, 72]] },
        shifts: { attack1: [17, 80], attack2: [34, 73], attack3: [46, 80], midfield3: [49.5, 67] },
      },
      {
        note: 'D2 draws the midfielder and passes over him to M3, who carries into the box. The goalkeeper and three poles stay back to keep us onside.',
        passesBefore: ['D2', 'M3'],
        runs: {
          M3: [
            [53, 45],
            [40, 33],
          ],
          A3: [
            [52, 26],
            [47, 15],
          ],
          M2: [[30, 41]],
          M1: [
            [8, 48],
            [14, 42],
          ],
        },
      },
    ],
  },
  {
    id: 'mens-ride',
    name: '3-3 zone ride',
    summary: 'Ride with a sideline trap',
    fieldType: 'mensFull',
    players: {
      A1: [19, 20],
      A2: [36, 21],
      A3: [43, 24],
      M1: [18, 38],
      M2: [34, 38],
      M3: [43, 38],
      D1: [17, 82],
      D2: [30, 85],
      D3: [43, 82],
    },
    opponents: {
      defense1: [8, 17],
      defense2: [25, 33],
      defense3: [52, 17],
      midfield1: [8, 51],
      midfield2: [26, 52],
      midfield3: [53, 52],
      attack1: [14, 76],
      attack2: [30, 79],
      attack3: [46, 76],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'theirG',
    steps: [
      {
        note: 'Drop into two lines of three: attack at the top of the box, midfield at the midline. Concede the short pass. The defense locks off their attack.',
        runs: { A1: [[14, 32]], A2: [[31, 32]], A3: [[45, 32]], M1: [[14, 52]], M2: [[32, 52]], M3: [[45, 52]] },
        passesAfter: ['theirG', 'defense3'],
      },
      {
        note: 'Let their pole carry. A3 takes away the middle and steers him to the sideline, and both lines slide toward the ball.',
        runs: {
          defense3: [
            [55, 24],
            [56, 35],
          ],
          A3: [
            [48, 38],
            [54, 40.5],
          ],
          A2: [[41, 30]],
          A1: [
            [20, 27],
            [30, 29],
          ],
          M1: [[20, 49]],
          M2: [[39, 48]],
        },
      },
      {
        note: 'A2 closes the trap from behind and M3 denies the pass up the line. Only the long throw across is left, and A1 plays for it.',
        runs: { A2: [[52, 30.5]], M3: [[52, 46.5]], A1: [[31, 23]] },
      },
    ],
  },
  {
    id: 'mens-fast-break',
    name: 'Fast break',
    summary: 'Transition, 4 v 3',
    fieldType: 'mensHalf',
    players: { M1: [24, 52], A1: [36, 40], A2: [46, 26], A3: [14, 26] },
    opponents: { point: [30, 34], lowRight: [38, 24], lowLeft: [23, 24] },
    goalkeepers: { G: [30, 16.6] },
    ballCarrier: 'M1',
    steps: [
      {
        note: 'On “break” the attack sets an L: A1 at the point, away from the ball, with A2 and A3 low. M1 drives until a defender stops him.',
        runs: {
          M1: [
            [21, 42],
            [21, 32],
          ],
          A1: [[41, 32]],
          A2: [[41, 19]],
          A3: [[19, 19]],
        },
        shifts: { point: [23.5, 27.8], lowRight: [35, 24], lowLeft: [26, 21] },
      },
      {
        note: 'M1 has drawn the point defender, so he passes to A1. A1 attacks the goal, and shoots if nobody rotates.',
        passesBefore: ['M1', 'A1'],
        runs: { A1: [[39.5, 26.5]] },
        shifts: { lowRight: [35.3, 24.3], lowLeft: [35, 18.5], point: [26.5, 27], A2: [42, 18] },
      },
      {
        note: 'The second defender takes A1, who moves it down to A2. The ball travels faster than their rotation.',
        passesBefore: ['A1', 'A2'],
        shifts: { lowLeft: [37.5, 16.2], lowRight: [35, 25], point: [28, 26.5] },
      },
      {
        note: 'The last defender has to play A2. A3 steps up for a better angle, takes the pass across the crease and finishes.',
        runs: {
          A3: [
            [19, 23],
            [23, 23],
          ],
        },
        passesAfter: ['A2', 'A3'],
        shooter: 'A3',
      },
    ],
  },
];
