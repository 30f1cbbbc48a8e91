export const SOURCE_TOPICS = [
  'study',
  'tower',
  'angles',
  'memory',
  'aiming',
  'transfer',
  'repetition',
  'scrambles',
] as const;

export interface Source {
  topic: (typeof SOURCE_TOPICS)[number];
  authors: string;
  year: number;
  title: string;
  publication: string;
  doi?: string;
}

/** Citations stay in the language in which they were published. */
export const SOURCES: readonly Source[] = [
  {
    topic: 'study',
    authors:
      'Zarei, A. A., Frederiksen, C. R., Jensen, M. B., & Oliveira, A. S.',
    year: 2025,
    title:
      'The electrocortical activity of elite Rubik’s cube athletes while solving the cube',
    publication: 'Experimental Brain Research, 243',
    doi: '10.1007/s00221-025-07104-w',
  },
  {
    topic: 'tower',
    authors: 'Shallice, T.',
    year: 1982,
    title: 'Specific impairments of planning',
    publication:
      'Philosophical Transactions of the Royal Society of London B, 298(1089), 199–209',
    doi: '10.1098/rstb.1982.0082',
  },
  {
    topic: 'tower',
    authors: 'Krikorian, R., Bartok, J., & Gay, N.',
    year: 1994,
    title:
      'Tower of London procedure: A standard method and developmental data',
    publication:
      'Journal of Clinical and Experimental Neuropsychology, 16, 840–850',
  },
  {
    topic: 'angles',
    authors: 'Cherney, I. D., & Collaer, M. L.',
    year: 2005,
    title:
      'Sex differences in line judgment: Relation to mathematics preparation and strategy use',
    publication: 'Perceptual and Motor Skills, 100, 615–627',
  },
  {
    topic: 'memory',
    authors: 'Schumann-Hengsteler, R.',
    year: 1996,
    title: 'Children’s and adults’ visuospatial memory: The game Concentration',
    publication: 'The Journal of Genetic Psychology, 157(1), 77–92',
    doi: '10.1080/00221325.1996.9914847',
  },
  {
    topic: 'aiming',
    authors: 'Fitts, P. M.',
    year: 1954,
    title:
      'The information capacity of the human motor system in controlling the amplitude of movement',
    publication: 'Journal of Experimental Psychology, 47(6), 381–391',
    doi: '10.1037/h0055392',
  },
  {
    topic: 'transfer',
    authors: 'Simons, D. J., et al.',
    year: 2016,
    title: 'Do “brain-training” programs work?',
    publication: 'Psychological Science in the Public Interest, 17(3), 103–186',
    doi: '10.1177/1529100616661983',
  },
  {
    topic: 'transfer',
    authors: 'Sala, G., & Gobet, F.',
    year: 2019,
    title: 'Cognitive training does not enhance general cognition',
    publication: 'Trends in Cognitive Sciences, 23(1), 9–20',
    doi: '10.1016/j.tics.2018.10.004',
  },
  {
    topic: 'repetition',
    authors: 'Wozniak, P. A.',
    year: 1990,
    title: 'Optimization of learning',
    publication: 'Master’s thesis, University of Technology in Poznan',
  },
  {
    topic: 'scrambles',
    authors: 'Kociemba, H.',
    year: 1992,
    title: 'Close to God’s algorithm',
    publication: 'Cubism For Fun, 28, 10–13',
  },
];
