const GOALKEEPERS = { G: [30, 99.4], theirG: [30, 10.6] };

export const WOMENS_TRANSITION_TEMPLATES = [
  {
    id: 'womens-draw',
    name: 'Draw setup',
    summary: 'Draw control into a break',
    fieldType: 'womensFull',
    players: {
      C: [30, 57.8],
      M1: [40.5, 50],
      M2: [20, 61],
      A1: [9, 33],
      A2: [22, 33],
      A3: [38, 33],
      A4: [51, 33],
      D1: [14.5, 77],
      D2: [27, 77],
      D3: [33, 77],
      D4: [45.5, 77],
    },
    opponents: {
      center: [30, 52.4],
      circle1: [42, 55.5],
      circle2: [18, 55.5],
      defense1: [14.5, 32.5],
      defense2: [27.2, 32.5],
      defense3: [32.8, 32.5],
      defense4: [45.5, 32.5],
      attack1: [9, 77.5],
      attack2: [21.5, 77.5],
      attack3: [38.5, 77.5],
      attack4: [51, 77.5],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'C',
    steps: [
      {
        note: 'Three a side between the restraining lines until possession. C signals, then draws forward into space. M1 boxes out and runs on to it, with M2 as the safety.',
        runs: {
          M1: [
            [39, 44],
            [35, 42],
          ],
        },
        passesAfter: ['C', 'M1'],
        shifts: { circle1: [41, 47], center: [29, 49] },
      },
      {
        note: 'On “possession” the attack clears the middle. M1 protects her stick and runs out of pressure, and C and M2 fill the outside lanes.',
        runs: {
          M1: [
            [31, 38],
            [30, 29],
          ],
          A1: [[9, 19]],
          A2: [
            [19, 23],
            [20, 7],
          ],
          A3: [
            [41, 23],
            [40, 7],
          ],
          A4: [[51, 21]],
          C: [
            [47, 54],
            [48, 39],
          ],
          M2: [
            [11, 55],
            [13, 41],
          ],
        },
        shifts: {
          defense1: [14.5, 18],
          defense2: [25, 4.5],
          defense3: [35, 4.5],
          defense4: [30, 23.3],
          circle1: [36, 35],
          center: [28, 38],
          circle2: [18, 45],
        },
      },
      {
        note: 'A defender has to stop the ball, so M1 finds the attacker she left. Only seven go over the line: the four defenders hold.',
        runs: {
          A4: [
            [46, 23],
            [39, 19],
          ],
          C: [[44, 30]],
          M2: [[17, 30]],
        },
        passesAfter: ['M1', 'A4'],
        shooter: 'A4',
      },
    ],
  },
  {
    id: 'womens-clear',
    name: 'Goalkeeper clear',
    summary: 'Clear through both thirds',
    fieldType: 'womensFull',
    players: {
      D1: [22, 104],
      D2: [38, 104],
      D3: [22, 89],
      D4: [38, 89],
      M1: [16, 78],
      M2: [30, 80],
      M3: [44, 78],
      A1: [12, 42],
      A2: [24, 30],
      A3: [36, 30],
      A4: [48, 36],
    },
    opponents: {
      attack1: [26, 93.5],
      attack2: [34, 93.5],
      attack3: [15, 91],
      attack4: [45, 91],
      midfield1: [20, 72],
      midfield2: [35, 75],
      midfield3: [41, 71],
      defense1: [15, 37],
      defense2: [24, 24],
      defense3: [36, 24],
      defense4: [45, 30],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'G',
    steps: [
      {
        note: 'The goalkeeper has ten seconds in the goal circle. D1 and D2 curl low and wide, D3 and D4 break to the sidelines, and the midfield sprints away.',
        runs: {
          D1: [
            [13, 107],
            [7, 100],
          ],
          D2: [
            [47, 107],
            [53, 100],
          ],
          D3: [
            [17, 84],
            [7, 81],
          ],
          D4: [
            [43, 84],
            [54, 81],
          ],
          M1: [[11, 62]],
          M2: [[27, 62]],
          M3: [[51, 60]],
        },
        passesAfter: ['G', 'D2'],
        shifts: {
          attack1: [20, 96],
          attack2: [46, 97],
          attack3: [14, 82],
          attack4: [46, 85],
          midfield1: [17, 60],
          midfield2: [27, 56],
          midfield3: [48, 55],
        },
      },
      {
        note: 'D2 moves it up the side to D4, never across the front of goal. M2 cuts back to the ball and catches on the move.',
        passesBefore: ['D2', 'D4'],
        runs: {
          M2: [
            [33, 69],
            [41, 68],
          ],
        },
        passesAfter: ['D4', 'M2'],
        shifts: { attack4: [49, 84], attack2: [44, 92], midfield2: [44, 62], midfield1: [18, 63] },
      },
      {
        note: 'M2 turns away from pressure and switches to M1 as A1 clears the lane. The four defenders stay behind the far restraining line.',
        runs: {
          M2: [
            [33, 66],
            [28, 61],
          ],
          M1: [
            [7, 57],
            [9, 49],
          ],
          A1: [
            [7, 34],
            [10, 22],
          ],
          M3: [[54, 45]],
        },
        passesAfter: ['M2', 'M1'],
      },
    ],
  },
];
