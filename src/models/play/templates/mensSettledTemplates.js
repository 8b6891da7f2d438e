const GOALKEEPERS = { G: [30, 16.6] };

export const MENS_SETTLED_TEMPLATES = [
  {
    id: 'mens-2-3-1',
    name: '2-3-1 alley dodge',
    summary: 'Settled offense, 6 v 6',
    fieldType: 'mensHalf',
    players: { M1: [21, 32], M2: [39, 32], M3: [30, 23], A1: [30, 6], A2: [14, 18], A3: [46, 18] },
    opponents: {
      onM1: [23, 27.5],
      onM2: [36.5, 28],
      onM3: [25.3, 21.5],
      onA1: [26.5, 10.5],
      onA2: [19, 17],
      onA3: [41, 17],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'M1',
    steps: [
      {
        note: 'M1 swings the ball to M2. A3 cuts through to the crease, taking his defender out of the alley.',
        passesBefore: ['M1', 'M2'],
        runs: {
          A3: [
            [43, 23],
            [35, 23],
          ],
        },
        shifts: { onA3: [35.5, 18.3] },
      },
      {
        note: 'M2 dodges the alley. M1 follows as the outlet, M3 pops off the crease, and A1 shows on the ball side of X.',
        runs: {
          M2: [
            [46, 29],
            [45, 20],
          ],
          M1: [
            [27, 35],
            [34, 34],
          ],
          M3: [
            [20, 24.5],
            [17, 29],
          ],
          A1: [[39, 6]],
        },
        shifts: {
          onM2: [43, 24.6],
          onA3: [40.3, 18.8],
          onM3: [34.5, 20.5],
          A3: [31, 24],
          onM1: [31, 29.5],
          onA1: [34, 11],
        },
      },
      {
        note: 'The slide comes from the crease, so M2 moves it forward at once. A1 catches and drives through X while A2 clears the far wing.',
        passesBefore: ['M2', 'A1'],
        runs: {
          A1: [
            [29, 4],
            [20, 10],
          ],
          A2: [
            [11, 21],
            [11, 27],
          ],
        },
        shifts: { onA1: [24.8, 11], onA2: [14, 22.5], onA3: [39.5, 18] },
      },
      {
        note: 'The defense is still recovering. M3 cuts the back side with his stick up, and A1 feeds him for the finish.',
        runs: {
          M3: [
            [22, 28],
            [23.5, 22.5],
          ],
        },
        passesAfter: ['A1', 'M3'],
        shooter: 'M3',
      },
    ],
  },
  {
    id: 'mens-1-4-1',
    name: '1-4-1 back-side pick',
    summary: 'Settled offense, 6 v 6',
    fieldType: 'mensHalf',
    players: { M1: [30, 34], M2: [12, 23], M3: [48, 24], A1: [30, 6], A2: [27, 25], A3: [33, 25] },
    opponents: {
      onM1: [30, 29.4],
      onM2: [17, 21.5],
      onM3: [41.5, 22],
      onA1: [27, 10.8],
      onA2: [25, 20.6],
      onA3: [35, 20.6],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'M1',
    steps: [
      {
        note: 'Move the ball through M3 to A1 at X. Every defender now has to turn his head to see both ball and man.',
        passesBefore: ['M1', 'M3', 'A1'],
        shifts: { onA1: [32, 10.6] },
      },
      {
        note: 'A1 drives to goal line extended. M3 and A3 lift to empty the crease, and A2 sets a stationary pick on M2’s defender.',
        runs: {
          A1: [
            [39, 6],
            [42, 13],
          ],
          M3: [[47, 32]],
          A3: [[38, 32]],
          A2: [[20, 25.2]],
        },
        shifts: {
          onA1: [37.3, 12.5],
          onM3: [44, 27.5],
          onA3: [38, 26.5],
          onA2: [22.5, 20.5],
          onM2: [16, 22.5],
          M2: [11.3, 23],
        },
      },
      {
        note: 'M2 cuts shoulder to shoulder off the pick and A1 feeds him. If they switch, A2 rolls to the far pipe instead.',
        runs: {
          M2: [
            [18, 31.5],
            [25, 27],
            [31.5, 24.5],
          ],
        },
        passesAfter: ['A1', 'M2'],
        shooter: 'M2',
      },
    ],
  },
  {
    id: 'mens-3-3-man-up',
    name: '3-3 man-up',
    summary: 'Extra-man offense, 6 v 5',
    fieldType: 'mensHalf',
    players: { M1: [16, 31], M2: [30, 34], M3: [44, 34], A1: [13, 20], A2: [30, 26], A3: [48, 20.5] },
    opponents: {
      highLeft: [22, 28],
      highRight: [36, 28.5],
      lowLeft: [21.5, 18],
      lowRight: [39.5, 16.5],
      crease: [30, 21.4],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'M1',
    steps: [
      {
        note: 'Two quick passes across the top. Their two high defenders have to cover three shooters.',
        passesBefore: ['M1', 'M2', 'M3'],
        shifts: { highLeft: [34, 30.5], highRight: [39.5, 29], lowLeft: [23.5, 21] },
      },
      {
        note: 'M3 steps in as a shooter to freeze the high defender, then passes down to A3. A2 cuts to the near pipe and takes the crease defender with him.',
        runs: {
          M3: [[44.5, 28.5]],
          A2: [
            [36, 25.5],
            [37.8, 19.3],
          ],
        },
        passesAfter: ['M3', 'A3'],
        shifts: {
          highRight: [39.8, 27],
          lowRight: [43.8, 18],
          crease: [35, 15],
          highLeft: [31, 28.5],
          lowLeft: [21.5, 19.5],
        },
      },
      {
        note: 'One defender is left with two men. A1 sneaks to the far pipe, M1 steps into the skip lane, and A3 throws to whichever is open.',
        runs: {
          A1: [
            [16, 14],
            [24, 15.5],
          ],
          M1: [[23, 26.5]],
        },
        passesAfter: ['A3', 'M1'],
        shooter: 'M1',
      },
    ],
  },
  {
    id: 'mens-man-down',
    name: 'Man-down box-and-one',
    summary: 'Man-down defense, 5 v 6',
    fieldType: 'mensHalf',
    players: { LSM: [23, 28.5], D1: [35, 26], D2: [23, 19], D3: [36, 18], M1: [30, 21.4] },
    opponents: {
      topLeft: [20, 33],
      topRight: [42, 34],
      wingLeft: [13, 19],
      wingRight: [48, 19],
      crease: [29, 26],
      behind: [30, 5],
    },
    goalkeepers: GOALKEEPERS,
    ballCarrier: 'topLeft',
    steps: [
      {
        note: 'Four poles form the box and M1 locks off the crease. D1 goes out on the pass while LSM sinks in, stick in the skip lane.',
        passesBefore: ['topLeft', 'topRight'],
        runs: { D1: [[39.5, 30]] },
        shifts: { LSM: [24.3, 26] },
      },
      {
        note: 'Ball to the wing: D3 calls “ball” and breaks down under control. D1 recovers to the inside, never around the outside.',
        passesBefore: ['topRight', 'wingRight'],
        runs: { D3: [[43.2, 19.8]], D1: [[35.5, 24]] },
      },
      {
        note: 'Ball to X: do not chase. D2 and D3 guard the pipes, the top two drop to cover the wings, and the goalkeeper calls each cutter.',
        passesBefore: ['wingRight', 'behind'],
        runs: { D3: [[35.5, 14.5]], D2: [[24.8, 13.5]], LSM: [[19.5, 21.5]], D1: [[41, 21.5]] },
      },
    ],
  },
];
