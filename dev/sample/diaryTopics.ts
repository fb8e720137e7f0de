export type SampleFolderName = 'Journal' | 'Home' | 'Travel' | 'Work';

interface DiaryTopic {
  tag: string;
  folderName: SampleFolderName;
  /** Pairs of a title and the sentence that opens its entry. */
  openings: [string, string][];
}

export const DIARY_TOPICS: DiaryTopic[] = [
  {
    tag: 'sea',
    folderName: 'Journal',
    openings: [
      [
        'Low tide',
        'Walked out almost to the wreck and came back with wet socks and half a razor shell.',
      ],
      [
        'Round the yellow buoy',
        'Made it out and back without stopping. My arms have opinions about this.',
      ],
      [
        'Too rough to swim',
        'Stood on the slip with the regulars and watched it come over the wall.',
      ],
      ['A seal', 'It surfaced ten metres away, looked me over, and was not impressed.'],
      ['Flat calm', 'You could see every stone on the bottom. I floated until my ears hurt.'],
    ],
  },
  {
    tag: 'family',
    folderName: 'Journal',
    openings: [
      [
        'Call with Mum',
        'Forty minutes on the neighbour’s hedge, and then, at the very end, the real news.',
      ],
      ['Noor came over', 'She reorganised my spice shelf while telling me I should relax more.'],
      [
        'The box of photographs',
        'Dad at twenty-five, on a motorbike none of us knew he had owned.',
      ],
      [
        'Babysitting',
        'Three stories, two glasses of water and one very long question about whales.',
      ],
      [
        'Everyone at one table',
        'Not enough chairs, so I had the piano stool. Nobody mentioned politics.',
      ],
    ],
  },
  {
    tag: 'work',
    folderName: 'Work',
    openings: [
      ['I said no', 'Politely, once, without explaining. The building is still standing.'],
      ['The long meeting', 'Two hours to agree on what we had agreed last week.'],
      ['Sent it', 'The draft is out of my hands. I found the first typo eleven seconds later.'],
      ['A good question', 'The new trainee asked why we do it this way, and none of us knew.'],
    ],
  },
  {
    tag: 'kitchen',
    folderName: 'Home',
    openings: [
      [
        'Soup from nothing',
        'Two leeks, a tired potato and the end of the cheese. Better than most plans.',
      ],
      ['Gran’s lemon cake', 'Her card says “enough sugar”. I now know how much is too much.'],
      ['Dumplings', 'The first ten looked like accidents. The last ten looked like dumplings.'],
      ['Market morning', 'Went for eggs. Came home with fennel, a crème brûlée and no eggs.'],
    ],
  },
  {
    tag: 'travel',
    folderName: 'Travel',
    openings: [
      ['The wrong bus', 'Stayed on to see where it went. It went to a very good café.'],
      ['Ferry', 'Stood outside the whole way, which was foolish and completely worth it.'],
      ['Up the hill', 'Cloud all the way, then thirty seconds of the entire coast.'],
    ],
  },
  {
    tag: 'reading',
    folderName: 'Journal',
    openings: [
      ['Finished it', 'Slowed down for the last twenty pages so that it would not end.'],
      ['In the margin', 'Someone had pencilled “no!” beside the proposal. I agree with them.'],
      ['Library haul', 'Returned two, borrowed six. The arithmetic is not in my favour.'],
    ],
  },
];

/** Sentences that can follow any opening. */
export const DIARY_SENTENCES = [
  'I slept badly and it coloured everything until about lunchtime.',
  'It rained on and off, the fine kind that gets in under a hood.',
  'Left my phone at home by mistake and did not miss it until the evening.',
  'I keep thinking about what Sam said: that I apologise before I have done anything.',
  'Took the long way back, along the canal, and saw the heron in its usual place.',
  'There is a list on the fridge and I have done **none** of it.',
  'Later I sat on the step with a mug of tea and did nothing at all.',
  'I want to remember how ordinary this was, and how much I liked it.',
  'The woman downstairs is learning the cello. She is getting better, *slowly*.',
  'Wrote back to Inés at last. It took ten minutes, after three weeks of dreading it.',
  'An early night, if I can put the book down.',
];
