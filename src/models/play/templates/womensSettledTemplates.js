const GOALKEEPERS = { G: [30, 10.4] };

export const WOMENS_SETTLED_TEMPLATES = [
  {
    id: 'womens-settled',
    name: '5-2 drive and feed',
    summary: 'Settled offense, 7 v 7',
    fieldType: 'womensHalf',
    players: { M1: [17, 25], M2: [30, 30], M3: [43, 27], A1: [21, 3.5], A2: [39, 3.5], A3: [12, 14], A4: [48, 14] },
    opponents: {
      onM1: [20, 21.7],
      onM2: [30, 25.5],
      onM3: [40, 23.5],
      onA1: [24.5, 6.5],
      onA2: [35.5, 6.5],
      onA3: [16.5, 13],
      onA4: [43.5, 12.5],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'M2',
    steps: [
      {
        note: 'Five outside the fan, two behind. As M2 passes to M3, A4 cuts through the 8 m to leave that side empty.',
        passesBefore: ['M2', 'M3'],
        runs: {
          A4: [
            [40, 18],
            [23, 16.5],
          ],
        },
        shifts: { onA4: [26.3, 14.3] },
      },
      {
        note: 'M3 drives the open elbow and M2 follows as her outlet. She shoots if no help comes; otherwise she moves it behind to A2.',
        runs: {
          M3: [
            [47, 22],
            [43.5, 15],
          ],
          M2: [[40, 29]],
        },
        passesAfter: ['M3', 'A2'],
        shifts: {
          onM3: [41.5, 18.7],
          onA4: [39.5, 13.8],
          onM2: [37, 25],
          onA3: [21, 13],
          onA2: [35, 4.5],
          onM1: [18.5, 21.3],
        },
      },
      {
        note: 'The defenders turn to find the ball. A4 picks for M1, leaving her defender room to see it, and A3 lifts to balance the field.',
        runs: {
          A4: [[22.5, 22.3]],
          A3: [
            [10, 19],
            [11, 25],
          ],
        },
        shifts: { onA3: [21.5, 16], onA4: [40, 13] },
      },
      {
        note: 'M1 cuts off the pick into the 8 m. A2 feeds her, and she shoots only if the lane to goal is clear.',
        runs: {
          M1: [
            [25, 28],
            [31, 18],
          ],
        },
        passesAfter: ['A2', 'M1'],
        shooter: 'M1',
      },
    ],
  },
  {
    id: 'womens-free-position',
    name: '8 m free position',
    summary: 'Set piece: shoot or feed',
    fieldType: 'womensHalf',
    players: { M1: [33.9, 18.9], M2: [33, 29], M3: [17, 25], A1: [15.5, 16], A2: [21, 3], A3: [46, 11], A4: [44, 23] },
    opponents: {
      insideHash: [30, 19.6],
      outsideHash: [37.3, 16.7],
      onM2: [29, 26],
      onM3: [21, 22.5],
      onA1: [18.5, 11.5],
      onA2: [25.5, 2.5],
      onA3: [41.8, 11],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'M1',
    steps: [
      {
        note: 'M1 takes the hash, with the arc cleared and everyone 4 m away. She reads the goalkeeper and the two adjacent hashes before the whistle.',
      },
      {
        note: 'On the whistle M1 explodes forward with her stick protected, and shoots if she wins the first step. A3 drops behind to back up the shot.',
        runs: {
          M1: [[34, 14]],
          A3: [
            [45, 5],
            [38, 3],
          ],
        },
        shifts: { insideHash: [32.3, 17.7], outsideHash: [37.9, 13.3], onA1: [22.5, 9], onA3: [39, 7] },
      },
      {
        note: 'If both hashes collapse on her, she does not force it. A1 cuts in behind them for the feed, and M2 stays high to stop the break.',
        runs: {
          A1: [
            [20, 18],
            [25, 16],
          ],
        },
        passesAfter: ['M1', 'A1'],
        shooter: 'A1',
      },
    ],
  },
  {
    id: 'womens-backer-zone',
    name: 'Backer zone',
    summary: 'Zone defense, 7 v 7',
    fieldType: 'womensHalf',
    players: { B: [30, 21.3], M1: [20, 23], M2: [30, 27], M3: [38, 22], D1: [17, 14], D2: [42, 13], D3: [24.5, 8] },
    opponents: {
      top: [30, 31.3],
      topLeft: [15, 27],
      topRight: [46, 28],
      wingLeft: [11, 14],
      wingRight: [52, 12],
      behindLeft: [21, 3],
      behindRight: [39, 3],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'top',
    steps: [
      {
        note: 'Always pressure the ball, with the backer, B, behind. On the pass M3 closes out and B follows along the arc: inside it she has only three seconds.',
        passesBefore: ['top', 'topRight'],
        runs: {
          M3: [[42.5, 25.8]],
          B: [
            [34, 21.3],
            [37.5, 18.8],
          ],
          D3: [
            [29, 4],
            [35.5, 7.5],
          ],
        },
        shifts: { M2: [33, 26.5], M1: [23, 21], D1: [20, 11] },
      },
      {
        note: 'M3 forces the drive toward her help. B steps up to double, arriving within a stick’s length so that she is never in shooting space.',
        runs: {
          topRight: [
            [48.5, 24],
            [46.5, 19],
          ],
          M3: [[44, 22.3]],
          B: [[42.8, 17.3]],
        },
      },
      {
        note: 'With the double on, D2 and M2 shut off the adjacent passes. The only way out is a lob to the far side, and M1 goes to intercept it.',
        runs: { D2: [[48.3, 13.5]], M2: [[37, 30]], M1: [[22, 27]] },
      },
    ],
  },
];
